// Needs promtool on the PATH, which .ci/run takes from Debian.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { stringify } from 'yaml';
import { scrape } from '../support/metrics';
import { scratchDir } from '../support/scratch';
import { startSite } from '../support/site';

const guide = readFileSync('docs/server.md', 'utf8');
const [settings, alerts] = [...guide.matchAll(/```yaml\n(.*?)```/gs)].map(([, yaml]) => yaml);

/** Throws unless promtool passes it. */
const promtool = (args, options) => execFileSync('promtool', args, { encoding: 'utf8', stdio: 'pipe', ...options });

test("promtool passes a real scrape and the guide's settings, whose alerts name only what the scrape has", async () => {
  const site = await startSite();
  await site.trip('delivered');
  const token = (await site.run('key', 'add', 'Prometheus', '--role', 'auditor')).stdout.trim().split('\n').at(-1);
  const { text } = await scrape(site.servers[0].url, token);
  expect(promtool(['check', 'metrics'], { input: text })).toBe('');

  const named = new Set(guide.match(/\btanker_[a-z_]+/g));
  const served = [...text.matchAll(/^# TYPE (\w+)/gm)].map(([, name]) => name);
  expect([...named].sort()).toEqual(served.sort());

  const files = { 'prometheus.yml': settings, 'tanker-alerts.yml': alerts, 'tanker.key': token };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(site.cwd, name), content);
  expect(promtool(['check', 'config', 'prometheus.yml'], { cwd: site.cwd })).toContain('3 rules found');
});

test("each of the guide's alerts fires on its trouble, and none on a good day", () => {
  const firing = (series, names) => ({
    interval: '1m',
    input_series: Object.entries(series).map(([name, values]) => ({ series: name, values: `${values}x400` })),
    promql_expr_test: [
      {
        expr: 'count by (alertname) (ALERTS{alertstate="firing"})',
        eval_time: '390m',
        exp_samples: names.map((name) => ({ labels: `{alertname="${name}"}`, value: 1 })),
      },
    ],
  });
  const up = 'up{job="tanker",instance="a"}';
  const errors = 'tanker_calls_total{instance="a",status="503"}';
  const late = 'tanker_late_requests{hydrant="nipa"}';
  const tests = [
    firing({ [up]: '1+0', [errors]: '0+1', tanker_oldest_text_age_seconds: '600+0', [late]: '20+0' }, []),
    firing({ [up]: '0+0' }, ['TankerFailing']),
    firing({ [up]: '1+0', [errors]: '0+30' }, ['TankerFailing']),
    firing({ tanker_oldest_text_age_seconds: '0+60' }, ['TankerTextsStuck']),
    firing({ [late]: '80+0' }, ['TankerHydrantBehind']),
  ];
  const cwd = scratchDir();
  writeFileSync(join(cwd, 'alerts.yml'), alerts);
  writeFileSync(join(cwd, 'tests.yml'), stringify({ rule_files: ['alerts.yml'], tests }));
  expect(promtool(['test', 'rules', 'tests.yml'], { cwd })).toContain('SUCCESS');
});
