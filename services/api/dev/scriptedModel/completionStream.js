/** Takes over a Fastify `reply` to write the server-sent events of a streamed chat completion. */
export function openCompletionStream(reply) {
  const response = reply.hijack().raw;
  response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();

  function writeChunk(chunk) {
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  }

  function writeDelta(delta, finishReason = null) {
    writeChunk({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
  }

  function finish(finishReason = 'stop', delta = {}) {
    writeDelta(delta, finishReason);
    response.end('data: [DONE]\n\n');
  }

  return { response, writeChunk, writeDelta, finish };
}
