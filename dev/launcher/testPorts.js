// Tests empty their database, so they stay off the ports of `npm start`. Import this before the environment.
process.env.DOORSILL_PORT_OFFSET = String(Number(process.env.DOORSILL_PORT_OFFSET ?? 0) + 10_000);
