import { runInNewContext } from 'node:vm';
import { createScriptChannel } from './createScriptChannel';

function setUpChannel() {
  const channel = createScriptChannel();
  const window = { ReactNativeWebView: { postMessage: channel.receiveMessage } };
  const injectScript = jest.fn((script: string) => runInNewContext(script, { window }));
  return { channel, injectScript };
}

it('pairs each result with its request when they arrive out of order', async () => {
  const { channel, injectScript } = setUpChannel();
  channel.connect(injectScript);

  const results = await Promise.all([
    channel.evaluateScript(`Promise.resolve().then().then(() => 'deferred')`),
    channel.evaluateScript(`'immediate'`),
  ]);

  expect(results).toEqual(['deferred', 'immediate']);
});

it('rejects with the error that the expression threw', async () => {
  const { channel, injectScript } = setUpChannel();
  channel.connect(injectScript);

  await expect(channel.evaluateScript('measureBlocks()')).rejects.toThrow('measureBlocks is not defined');
});

it('injects a queued request once when the page reports its load twice', async () => {
  const { channel, injectScript } = setUpChannel();
  const result = channel.evaluateScript('1 + 1');

  channel.connect(injectScript);
  channel.connect(injectScript);

  expect(await result).toBe(2);
  expect(injectScript).toHaveBeenCalledTimes(1);
});
