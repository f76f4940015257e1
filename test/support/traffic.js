import { PORTS } from '../../dev/environment.js';

/** Runs in the page. It reads Firestore's wire traffic, so the app needs no counters of its own. */
function countTraffic(functionsPort) {
  const traffic = (window.traffic = { reads: 0, calls: 0, listeners: 0 });
  const occurrences = (text, word) => text.split(word).length - 1;

  function countRequest(url, body) {
    if (url.includes(`:${functionsPort}/`)) traffic.calls += 1;
    if (url.includes('/Listen/channel') && body)
      traffic.listeners += occurrences(body, 'addTarget') - occurrences(body, 'removeTarget');
  }

  async function countDocuments(response) {
    const WORD = '"documentChange"';
    let carried = '';
    for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
      traffic.reads += occurrences(carried + chunk, WORD);
      carried = chunk.slice(1 - WORD.length);
    }
  }

  const realFetch = window.fetch;
  window.fetch = async (input, options) => {
    const url = input.url ?? String(input);
    countRequest(url, input.method === 'POST' ? await input.clone().text() : null);
    const response = await realFetch(input, options);
    if (url.includes('/Listen/channel')) countDocuments(response.clone()).catch(() => {});
    return response;
  };

  const { open, send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, url, ...rest) {
    this.address = String(url);
    return open.call(this, method, url, ...rest);
  };
  XMLHttpRequest.prototype.send = function (body) {
    countRequest(this.address, body);
    if (this.address.includes(':runAggregationQuery')) {
      const { alias } = JSON.parse(body).structuredAggregationQuery.aggregations.find(({ count }) => count);
      this.addEventListener('load', () => {
        const entries = Number(JSON.parse(this.responseText)[0].result.aggregateFields[alias].integerValue);
        traffic.reads += Math.max(1, Math.ceil(entries / 1000));
      });
    }
    return send.call(this, body);
  };
}

/** Counts from the page's next load on. */
export const watchTraffic = (page) => page.addInitScript(countTraffic, PORTS.functions);

/**
 * `reads` as Firestore bills them (documents delivered, and one per 1,000 entries aggregated), `calls` to our
 * functions, and the `listeners` that are open.
 */
export const trafficOf = (page) => page.evaluate(() => window.traffic);
