import { request as forward } from 'node:http';
import { listen } from './http';

/** The network between the app and the service: 'up', 'down', 'hang', or 'lose-answers' to writes. */
export async function startLink(target: string) {
  let state = 'up';
  const server = await listen((request, response) => {
    const isPage = request.url.startsWith('/app');
    if (state === 'down') return void response.destroy();
    if (state === 'hang' && !isPage) return;
    const isLost = state === 'lose-answers' && request.method !== 'GET';
    const onward = forward(target + request.url, { method: request.method, headers: request.headers }, (answer) => {
      if (!isLost) return answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      // Cut off mid-answer: a browser silently repeats a call whose connection closes before any answer.
      answer.resume();
      response.writeHead(answer.statusCode, answer.headers).write('{', () => response.destroy());
    });
    request.pipe(onward.on('error', () => response.destroy()));
  });
  return { ...server, set: (next: string) => void (state = next) };
}
