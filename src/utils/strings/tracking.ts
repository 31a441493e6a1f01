// Staff alone see the map of all tankers and set up trackers, so English only.
import { limits } from '../../../domain/limits';

export const trackingText = {
  title: 'Tankers out',
  none: 'No tanker is out',
  noneBody: 'A tanker shows here from when it is dispatched until its trip ends.',
  count: (out: number, silent: number, unseen: number) =>
    [`${out} out`, silent > 0 && `${silent} silent`, unseen > 0 && `${unseen} with no position`]
      .filter(Boolean)
      .join(' · '),
  simulated: 'Simulated',
  showAll: 'Show all',
  silent: 'Silent',
  noPosition: 'No position',
  distance: (km: number, age: string) => `${km.toFixed(1)} km from the pin, ${age}`,
  left: (moment: string) => `Left ${moment}`,

  setUp: {
    title: 'Tracker',
    trackerId: 'Tracker identifier (optional)',
    trackerIdHint: 'Its identifier on your Traccar server. Leave it empty if the device there is named by the plate.',
    saveFirst: "To follow it by its driver's phone instead, save it and open it again.",
    reported: (age: string) => `Last reported ${age}.`,
    neverReported: 'It has never reported.',
    check: 'Check again',
    byPhone: "With no tracker fitted, the free Traccar Client app on the driver's phone can report for it.",
    hasSecret: 'A phone secret has been made. It was shown once, so make a new one if it is lost or the phone changes.',
    makeSecret: 'Make phone secret',
    newSecret: 'New phone secret',
    replace: {
      title: 'Make a new phone secret?',
      body: 'The phone that has the present one stops reporting until the new one is typed into it.',
      confirm: 'Make a new one',
    },
    typeNow: "Type these into Traccar Client on the driver's phone now. The secret is not shown again.",
    identifier: 'Device identifier (the secret)',
    server: 'Server URL',
    interval: `Set it to report every 10 to 60 seconds, also while standing still. After ${limits.silentMinutes} minutes with no report it is silent.`,
    lost: 'The answer that held the secret was lost, and any earlier secret may have stopped working. Make a new one.',
  },
};
