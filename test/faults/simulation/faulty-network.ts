import { EventEmitter, once } from 'node:events';

/** One phone's link to the server. `nextFault` applies to the next request only. */
export class FaultyNetwork extends EventEmitter {
  nextFault = 'none';
  isHoldingResponse = false;
  /** Every mutation in a request that the server answered with 200, including repeats. */
  deliveredMutations = [];
  #lateRequests = [];

  fetch = async (url, init) => {
    const fault = this.nextFault;
    this.nextFault = 'none';
    if (fault === 'late_request') this.#lateRequests.push([url, init]);
    if (fault === 'late_request' || fault === 'lost_request') throw new TypeError(fault);

    const response = await this.#deliverRequest(url, init);
    if (fault === 'lost_response') throw new TypeError(fault);
    if (fault === 'late_response') await this.#holdResponse(init.signal);
    return response;
  };

  /** Delivers, newest first, the requests that the phone has already treated as failed. */
  async deliverLateRequests() {
    for (const [url, init] of this.#lateRequests.splice(0).reverse())
      await this.#deliverRequest(url, init);
  }

  releaseResponse() {
    this.isHoldingResponse = false;
    this.emit('release');
  }

  async #holdResponse(signal) {
    this.isHoldingResponse = true;
    this.emit('hold');
    await once(this, 'release', { signal }).finally(() => (this.isHoldingResponse = false));
  }

  async #deliverRequest(url, init) {
    const response = await fetch(url, { ...init, signal: null });
    if (response.ok) this.deliveredMutations.push(...JSON.parse(init.body).mutations);
    return new Response(await response.text(), { status: response.status });
  }
}
