import { z } from 'zod';

const responseSchema = z.object({
  requestId: z.number(),
  result: z.unknown().optional(),
  error: z.string().optional(),
});

interface PendingRequest {
  script: string;
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

export interface ScriptChannel {
  /** Resolves to the JSON value of `expression`, which may be a promise. Requests are queued until `connect`. */
  evaluateScript(expression: string): Promise<unknown>;
  connect(injectScript: (script: string) => void): void;
  receiveMessage(data: string): void;
  rejectPendingRequests(error: Error): void;
}

function buildRequestScript(requestId: number, expression: string): string {
  // The script ends in `true` because iOS reports an error for a result that it cannot serialize, such as a promise.
  return `
    new Promise((resolve) => resolve(${expression}))
      .then((result) => ({ result }), (error) => ({ error: String(error) }))
      .then((response) => window.ReactNativeWebView.postMessage(JSON.stringify({ requestId: ${requestId}, ...response })));
    true;
  `;
}

/** Pairs the scripts injected into one web view page with the messages that the page posts back. */
export function createScriptChannel(): ScriptChannel {
  const pendingRequests = new Map<number, PendingRequest>();
  let lastRequestId = 0;
  let sendScript: ((script: string) => void) | null = null;

  return {
    evaluateScript: (expression) =>
      new Promise((resolve, reject) => {
        lastRequestId += 1;
        const script = buildRequestScript(lastRequestId, expression);
        pendingRequests.set(lastRequestId, { script, resolve, reject });
        sendScript?.(script);
      }),
    connect(injectScript) {
      // Android can report one page load more than once.
      if (sendScript !== null) return;
      sendScript = injectScript;
      pendingRequests.forEach(({ script }) => injectScript(script));
    },
    receiveMessage(data) {
      const { requestId, result, error } = responseSchema.parse(JSON.parse(data));
      const request = pendingRequests.get(requestId);
      pendingRequests.delete(requestId);
      if (error === undefined) request?.resolve(result);
      else request?.reject(new Error(`The script of requestId ${requestId} threw ${error}`));
    },
    rejectPendingRequests(error) {
      pendingRequests.forEach(({ reject }) => reject(error));
      pendingRequests.clear();
    },
  };
}
