import { once } from 'node:events';
import express from 'express';

/** An OpenAI-compatible server on loopback that records each request and replies as the test sets. */
export async function startModelServer() {
  const requests = [];
  let handleRequest;

  function setCompletion(content) {
    handleRequest = (response) => response.json({ choices: [{ message: { role: 'assistant', content } }] });
  }
  setCompletion('Answer [1]');

  const app = express().post('/v1/chat/completions', express.json(), (request, response) => {
    requests.push(request.body);
    handleRequest(response);
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    settings: {
      ASSISTANT_URL: `http://127.0.0.1:${httpServer.address().port}/v1`,
      ASSISTANT_MODEL: 'test-model',
    },
    requests,
    setCompletion,
    setHandler(handler) {
      handleRequest = handler;
    },
    close: () => httpServer.close().closeAllConnections(),
  };
}
