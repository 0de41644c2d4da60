import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

function drive(page: Page) {
  const phone = page.locator('#phone');
  const ready = () => page.waitForFunction(() => 'starkept' in window, null, { timeout: 90_000 });

  /** Runs in the page with `{ device, services }`, to set a scene or look behind the screen. */
  async function run(work, argument = undefined) {
    const world = await page.evaluateHandle(() => window.starkept);
    return world.evaluate(work, argument);
  }

  const settle = () => run(({ services }) => services.settled());

  return {
    page,
    phone,
    run,
    settle,

    /** A first launch, with nothing set up. */
    async install() {
      await page.goto('/');
      await ready();
    },

    /** An empty app on Home, with an active trial. */
    async start() {
      await this.install();
      await run(async ({ device, services }) => {
        device.billing.setEntitlement('trial');
        await services.subscription.refresh();
        await services.isOnboarded.set(true);
      });
      await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
    },

    async startWithSamples() {
      await this.install();
      const button = page.getByRole('button', { name: 'Open the sample library' });
      await button.click();
      await expect(button).toBeEnabled({ timeout: 90_000 });
      await settle();
    },

    /** Kills the app and launches it again. */
    restart() {
      return this.install();
    },

    save: (body, more = {}) =>
      run(async ({ services }, note) => (await services.notes.create(note)).value, {
        kind: 'note',
        body,
        ...more,
      }),

    button: (name) => phone.getByRole('button', { name, exact: true }),
    field: (name) => phone.getByRole('textbox', { name, exact: true }),
    /** Text on the screen in view; screens behind it stay mounted. */
    text: (words) =>
      phone.getByText(words).and(phone.locator(':not([aria-hidden="true"] *):visible')),
    openTab: (name) => phone.getByRole('tab', { name, exact: true }).click(),

    /** Moves the clock on until Listen's timer reads at least this, and gives what it reads. */
    listenUntil: (seconds) =>
      run(async ({ device, services }, ms) => {
        const elapsedMs = () => services.listen.state.getState().elapsedMs;
        while (elapsedMs() < ms) {
          device.clock.pass(500);
          await new Promise((resolve) => setTimeout(resolve, 20));
        }
        return elapsedMs();
      }, seconds * 1000),

    /** From Listen's screen. */
    async record() {
      await this.button('Start recording').click();
      await expect(this.button('Stop')).toBeVisible();
    },

    /** From the Ask tab. */
    async send(words) {
      await this.field('Ask or remember').fill(words);
      await this.button('Send').click();
    },

    /** Through that many steps of onboarding. */
    async continueTimes(times) {
      for (let step = 0; step < times; step++) await this.button('Continue').click();
    },

    /** Opens a section of the control panel. */
    async panel(title) {
      const section = page.locator('#panel').getByRole('group', { name: title, exact: true });
      await section.evaluate((details) => (details.open = true));
      return section;
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .include('#phone')
        .exclude('[aria-hidden="true"]')
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
    },
  };
}

/** Flows turn motion down, which a development build remarks on. */
const REDUCED_MOTION_NOTICE = /^\[Reanimated\] Reduced motion/;

/** Every flow fails on a console error or warning, or on a request to anything but the page's own origin. */
export const test = base.extend<{ app: ReturnType<typeof drive> }>({
  app: [
    async ({ page, context, baseURL }, provide) => {
      const faults = [];
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) faults.push(`Requested ${request.url()}`);
      });
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('console', (message) => {
        const isFault = ['error', 'warning'].includes(message.type());
        if (isFault && !REDUCED_MOTION_NOTICE.test(message.text())) faults.push(message.text());
      });
      await provide(drive(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
