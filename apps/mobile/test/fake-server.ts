import { createHash } from 'node:crypto';

import { AxiosError } from 'axios';

import { createHttpClient } from '@/shared/api/http-client';

import { buildSnapshot, buildTransaction } from './builders';

/** Throw from a handler to respond with an error. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details = {},
  ) {}
}

/** A handler that answers every request with the error `status` and `code`. */
export function createRefusalHandler(status, code, details = {}) {
  return () => Promise.reject(new Refusal(status, code, details));
}

/**
 * Responds to the app's requests with fixtures. It echoes transactions and holds no business rule;
 * the browser tests cover the real server.
 */
export class FakeServer {
  readonly http = createHttpClient('https://api.test');
  readonly requests = [];
  private readonly handlers = new Map();
  isOffline = false;
  snapshot;
  transactions;
  historyStartDate;

  /** `handlers` maps `'PATCH /groups/:id'` to `({ body, params, id }) => responseBody`. */
  constructor({ snapshot = {}, transactions = [], historyStartDate = null, handlers = {} } = {}) {
    Object.assign(this, { snapshot: buildSnapshot(snapshot), transactions, historyStartDate });
    this.http.defaults.adapter = (config) => this.handleRequest(config);
    this.setHandlers({ ...this.createLedgerHandlers(), ...handlers });
  }

  setHandlers(handlers) {
    Object.entries(handlers).forEach(([route, handler]) => this.handlers.set(route, handler));
  }

  /** The bodies of the requests that were sent to `route`, oldest first. */
  listBodies(route) {
    return this.requests.filter(({ line }) => matchRoute(route, line)).map(({ body }) => body);
  }

  private createLedgerHandlers() {
    const deletedTransactionIds = [];
    return {
      'GET /sync': ({ params }) => {
        const state = [this.snapshot, this.transactions];
        const cursor = createHash('sha256').update(JSON.stringify(state)).digest('hex');
        const isChanged = params.since !== cursor;
        return {
          cursor,
          isReset: !params.since,
          remainingCount: 0,
          historyStartDate: this.historyStartDate,
          transactions: isChanged ? this.transactions : [],
          deletedTransactionIds,
          snapshot: isChanged ? this.snapshot : null,
        };
      },
      'POST /transactions': ({ body }) => {
        const otherRows = this.transactions.filter(({ id }) => id !== body.id);
        this.transactions = [...otherRows, buildTransaction(body)];
      },
      'PATCH /transactions/:id': ({ id, body }) => {
        this.transactions = this.transactions.map((row) =>
          row.id === id ? { ...row, ...body } : row,
        );
      },
      'DELETE /transactions/:id': ({ id }) => {
        deletedTransactionIds.push(id);
        this.transactions = this.transactions.filter((row) => row.id !== id);
      },
    };
  }

  private async handleRequest(config) {
    if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ line, body });
    const route = [...this.handlers.keys()].find((pattern) => matchRoute(pattern, line));
    try {
      if (!route) throw new Refusal(404, 'not_found');
      const request = { body, params: config.params ?? {}, id: matchRoute(route, line)[1] };
      const data = (await this.handlers.get(route)(request)) ?? null;
      return { status: 200, data: JSON.stringify(data), headers: {}, config };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const response = { status: error.status, data: JSON.stringify(error), headers: {}, config };
      throw new AxiosError(error.code, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
  }
}

function matchRoute(route, line) {
  return new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(line);
}
