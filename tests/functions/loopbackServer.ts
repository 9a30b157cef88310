import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import express from 'express';

export interface RecordedRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export type Responder = (response: ServerResponse) => void;

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) server.close().closeAllConnections();
});

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  openServers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Answers request N with responder N, and every later request with the last one. Closes after the test. */
export async function startRecordingServer(...responders: Responder[]) {
  const requests: RecordedRequest[] = [];
  const url = await startServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await buffer(request) });
    (responders[requests.length - 1] ?? responders.at(-1))(response);
  });
  return { url, requests };
}

/** Serves a function handler behind a body parser that sets `rawBody`, as the Cloud Functions runtime does. */
export function serveHandler(handler) {
  const verify = (request, _response, rawBody) => Object.assign(request, { rawBody });
  return startServer(express().use(express.json({ limit: '32mb', verify }), handler));
}

export function respondWithJson(status: number, body: unknown, headers = {}): Responder {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(JSON.stringify(body));
}

export function respondWithHtml(status: number): Responder {
  return (response) => response.writeHead(status, { 'Content-Type': 'text/html' }).end('<html>Error</html>');
}

export function respondWithCompletion(content: string, finishReason = 'stop'): Responder {
  return respondWithJson(200, { choices: [{ finish_reason: finishReason, message: { content, refusal: null } }] });
}

export const neverRespond: Responder = () => {};
export const stallInBody: Responder = (response) => response.writeHead(200).write('{"');
export const resetConnection: Responder = (response) => response.destroy();

export async function postJson(url: string, body: unknown, idToken = 'valid-token') {
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
