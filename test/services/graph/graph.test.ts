import { expect, test, vi } from 'vitest';
import { FACING, project, turned, zoomed } from '@/services/graph/camera';
import { dotAt, placeLabels } from '@/services/graph/labels';
import { startPhone } from '../../support/phone';

const FRAME = { width: 320, height: 420 };
const nameOf = ({ hub, note }) => hub?.name ?? note.title;

async function skyOf(phone) {
  await phone.settle();
  const { graph } = phone.services;
  await graph.arrange(await graph.load());
  return graph.sky.getState();
}

const joinsIn = ({ dots, edges }) =>
  edges
    .map((edge) =>
      edge
        .map((place) => nameOf(dots[place]))
        .sort()
        .join(' – '),
    )
    .sort();

const library = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, place) => [
      `${place}.md`,
      `We flew to ${['Lisbon', 'Madrid', 'Berlin'][place % 3]}.`,
    ]),
  );

test('a name is a hub from two notes on, and a link is drawn once', async () => {
  const phone = await startPhone();
  await phone.save('First\nWe flew to Lisbon and on to Madrid. [[Third]] [[First]]');
  const second = await phone.save('Second\nIt rains in Lisbon.');
  await phone.save('Third\n[[First]] [[Nowhere]]');
  expect(joinsIn(await skyOf(phone))).toEqual([
    'First – Lisbon',
    'First – Third',
    'Lisbon – Second',
  ]);
  await phone.services.notes.remove(second.id);
  expect((await skyOf(phone)).dots.map(nameOf).sort()).toEqual(['First', 'Third']);
});

test('a link joins the namesake that it resolves to', async () => {
  const files = { 'a/Plan.md': '# One', 'b/Plan.md': '# Two', 'b/From.md': '[[Plan]]' };
  expect(joinsIn(await skyOf(await startPhone({ files })))).toEqual(['From – Two']);
});

test('places outlive a restart without settling again, and a new note barely moves them', async () => {
  const phone = await startPhone({ files: library(60) });
  const before = await skyOf(phone);
  await phone.restart();
  const pauses = vi.spyOn(phone.device.clock, 'after');
  expect((await skyOf(phone)).points).toEqual(before.points);
  expect(pauses).not.toHaveBeenCalled();

  await phone.save('Trams\nThey are yellow in Lisbon.');
  const after = await skyOf(phone);
  const moves = before.dots.map(({ key }, place) => {
    const now = after.points[after.dots.findIndex((dot) => dot.key === key)];
    return Math.hypot(...now.map((value, axis) => value - before.points[place][axis]));
  });
  expect(moves.sort((a, b) => a - b)[30]).toBeLessThan(0.1);
});

test('past 300 dots it keeps the hubs and the newest notes, and says so', async () => {
  const phone = await startPhone({ files: library(297) });
  expect(await phone.services.graph.load()).toMatchObject({ isPartial: false });
  await phone.pass(1000);
  await phone.save('Newest');
  const { dots, ...totals } = await phone.services.graph.load();
  expect(totals).toMatchObject({ noteCount: 298, hubCount: 3, isPartial: true });
  expect(dots).toHaveLength(300);
  expect(dots.slice(0, 4).map(nameOf).sort()).toEqual(['Berlin', 'Lisbon', 'Madrid', 'Newest']);
});

test('a graph that goes out of view stops settling, and keeps no half-made places', async () => {
  const phone = await startPhone({ files: library(30) });
  const { graph } = phone.services;
  const contents = await graph.load();
  const { after } = phone.device.clock;
  const pauses = vi.spyOn(phone.device.clock, 'after').mockImplementation((ms, run) => {
    if (pauses.mock.calls.length === 3) graph.stopArranging();
    return after(ms, run);
  });
  await graph.arrange(contents);
  expect(pauses).toHaveBeenCalledTimes(3);
  expect(graph.sky.getState()).toBeNull();
  expect((await skyOf(phone)).dots).toHaveLength(33);
  expect(pauses.mock.calls.length).toBeGreaterThan(10);
});

test.each([1, 2, 40])('%i notes stay in the frame however it is turned', async (count) => {
  const sky = await skyOf(await startPhone({ files: library(count) }));
  for (let drag = 0; drag < 800; drag += 50) {
    const spots = project(sky, turned(FACING, drag, drag - 400), FRAME);
    expect(
      spots.filter(({ x, y }) => x > 0 && x < FRAME.width && y > 0 && y < FRAME.height),
    ).toHaveLength(sky.dots.length);
  }
});

test('a pinch keeps its focus in place, and a tap finds the dot or its label', async () => {
  const sky = await skyOf(await startPhone({ files: library(30) }));
  const [hub] = project(sky, FACING, FRAME);
  const spots = project(sky, zoomed(FACING, 2, hub, FRAME), FRAME);
  expect(spots[0]).toMatchObject({ x: expect.closeTo(hub.x), y: expect.closeTo(hub.y) });
  const labels = placeLabels(spots, FRAME);
  expect(dotAt(hub, spots, labels)).toBe(hub.dot);
  expect(dotAt({ x: labels[0].box.left + 1, y: labels[0].box.top + 1 }, spots, labels)).toBe(
    hub.dot,
  );
  expect(dotAt({ x: -999, y: 0 }, spots, labels)).toBeNull();
});
