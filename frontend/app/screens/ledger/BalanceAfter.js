import { Fact } from '../../../src/components';

export const BalanceAfter = ({ owedCents }) => (
  <Fact total label={owedCents < 0 ? 'In credit' : 'Balance due'} cents={Math.abs(owedCents)} />
);
