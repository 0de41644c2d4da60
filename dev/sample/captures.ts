import { mediaFolderOf } from '@/services/notes/media';
import type { Sampler } from './sampler';

const BOARDING_PASS = `# Flight TP 1353 to Lisbon

Departs 07:20 · Gate 14 · Seat 12A

From London Heathrow, Terminal 2
Boarding closes 20 minutes before departure.
Booking reference K7RW4M
`;

const LINKS = [
  {
    id: 'sample-bakeries',
    daysAgo: 3,
    body: '# Tiled bakeries of Lisbon\n\nGo before ten, cash only at the second one.\n\nFive old pastry shops between Alfama and Belém that have kept their painted tiles.',
    sourceUrl: 'https://travel.example.com/tiled-bakeries-of-lisbon',
  },
  {
    id: 'sample-half-marathon',
    daysAgo: 9,
    body: '# Twelve weeks to a half marathon\n\nTom followed this plan last spring.\n\nThree runs a week, with the long run growing by a tenth each time.',
    sourceUrl: 'https://running.example.org/plans/half-marathon',
  },
];

export async function loadBoardingPass() {
  const response = await fetch('/samples/boarding-pass.png');
  return new Uint8Array(await response.arrayBuffer());
}

export async function addSampleCaptures({ device, services: { notes }, backThen }: Sampler) {
  for (const { id, daysAgo, body, sourceUrl } of LINKS) {
    await backThen(daysAgo, '21:12', () =>
      notes.create({ id, kind: 'saved', body: `${body}\n\n${sourceUrl}\n`, fields: { sourceUrl } }),
    );
  }

  const id = 'sample-boarding-pass';
  const picture = `${mediaFolderOf(id)}/Screenshot.png`;
  await device.files.write(picture, await loadBoardingPass());
  await backThen(0, '08:03', () =>
    notes.create({ id, kind: 'screenshot', body: BOARDING_PASS, fields: { images: [picture] } }),
  );
}
