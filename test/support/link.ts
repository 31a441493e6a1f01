import { request as forward } from 'node:http';
import { listen } from './http';

const API = /^\w+ \/(?!app)/;
const callsHit = { down: /^/, hang: API, late: API, 'lose-answers': /^(?!GET)/ };

/**
 * The network between the app and the service: 'up', 'down', 'hang', 'late' (answers wait until it is set again) or
 * 'lose-answers'. A pattern for `METHOD /path` picks the calls that it hits.
 */
export async function startLink(target: string) {
  let now = { state: 'up', pattern: /^/ };
  const waiting = [];
  const calls = [];
  const server = await listen((request, response) => {
    const call = `${request.method} ${request.url}`;
    const state = () => (now.pattern.test(call) ? now.state : 'up');
    calls.push(call);
    if (state() === 'down') return void response.destroy();
    if (state() === 'hang') return;

    const onward = forward(
      target + request.url,
      { method: request.method, headers: request.headers },
      function pass(answer) {
        if (state() === 'up') return answer.pipe(response.writeHead(answer.statusCode, answer.headers));
        if (state() === 'late' || state() === 'hang') return waiting.push(() => pass(answer));
        // Cut off mid-answer: a browser silently repeats a call whose connection closes before any answer.
        answer.resume();
        response.writeHead(200).write('{', () => response.destroy());
      },
    );
    response.on('close', () => onward.destroy());
    request.pipe(onward.on('error', () => response.destroy()));
  });

  function set(state: string, pattern = callsHit[state] ?? /^/) {
    now = { state, pattern };
    for (const release of waiting.splice(0)) release();
  }
  return { ...server, calls, set };
}
