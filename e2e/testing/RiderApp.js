import { expect } from '@playwright/test';
import { nextCode, PHONE } from './account.js';

const SESSION_KEY = 'city-taxi.session';

/** The app in one browser. A string matches a whole name or text, and covered screens never match. */
export class RiderApp {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  role = (role, name) => this.page.getByRole(role, { name, exact: true });
  button = (name) => this.role('button', name);
  heading = (name) => this.role('heading', name);
  field = (name) => this.role('textbox', name);
  dialog = (name) => this.role('dialog', name);
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  testId = (id) => this.page.getByTestId(id).filter({ visible: true });
  tariff = (name) => this.role('radio', new RegExp(`^${name},`));
  wish = (name) => this.role('switch', new RegExp(name));
  pickup = ({ label }) => this.button(`Pickup: ${label}`);
  destination = ({ label }) => this.button(`Destination: ${label}`);
  stop = (number, { label }) => this.button(`Stop ${number}: ${label}`);
  result = ({ label }) => this.page.getByRole('button').filter({ has: this.text(label) });
  orderButton = () => this.button(/^Order (Economy|Comfort|For women|Auction)/);
  confirmButton = () => this.button(/^Confirm/);
  /** The fare on Active order. */
  fare = (roubles) => this.button(new RegExp(`^Fare ${roubles}\\s₽`));
  /** The amount that follows a caption on a bill. */
  amount = (caption) => this.text(caption).locator('+ *');
  finalFare = () => this.amount('Final fare');

  see = (text) => expect(this.text(text)).toBeVisible();
  seeHeading = (name) => expect(this.heading(name)).toBeVisible();
  openTab = (name) => this.tap(this.role('tab', new RegExp(`${name}$`)));
  tapInDialog = (name) => this.tap(this.role('dialog').getByRole('button', { name, exact: true }));
  /** Since the page was loaded. */
  countTaps = () => this.page.evaluate(() => window.tapCount);

  /** Taps a locator, or the button of that name, where the rider can see it with no scrolling. */
  async tap(target) {
    const locator = target.tap ? target : this.button(target);
    // A sheet may still be sliding in.
    await expect(locator).toBeInViewport();
    await locator.tap({ scroll: 'none' });
  }

  /** Playwright's own tap scrolls on each retry, and a lowered sheet springs back under it. */
  async scrollAndTap(locator) {
    await locator.scrollIntoViewIfNeeded();
    await this.tap(locator);
  }

  /** Launches the app, signed in if there is an `account`. */
  async open(account) {
    await this.page.addInitScript(() => {
      window.tapCount = 0;
      window.addEventListener('click', () => window.tapCount++, { capture: true });
    });
    if (account) {
      const session = JSON.stringify(await account.newSession());
      await this.page.goto(`${this.server.url}/health`);
      await this.page.evaluate((entry) => localStorage.setItem(...entry), [SESSION_KEY, session]);
    }
    await this.page.goto(this.server.url);
  }

  /** Types with no tap, so the field must have taken the focus by itself. */
  async type(fieldName, text) {
    await expect(this.field(fieldName)).toBeFocused();
    await this.page.keyboard.type(text);
  }

  /** Gives the code that the rider then gets by SMS. */
  async askForCode() {
    await this.type('Phone number', `8${PHONE.slice(2)}`);
    return nextCode(this.server, PHONE, () => this.tap('Get code'));
  }

  async signIn() {
    await this.type('Code from the SMS', await this.askForCode());
    await expect(this.button(/Where to\?/)).toBeVisible();
  }

  /** On Address search. */
  async pick(place, fieldName = / address$/) {
    await this.type(fieldName, place.typed);
    // Until then the rows answer an earlier keystroke, and may move under the tap.
    await expect(this.role('progressbar')).toHaveCount(0);
    await this.tap(this.result(place));
  }

  /** From the Map to Order setup. */
  async goTo(place) {
    await this.tap(/Where to\?/);
    await this.pick(place);
    await expect(this.destination(place)).toBeVisible();
  }

  /** From Active order to the editor's preview. */
  async changeDestination(place) {
    await this.tap(/^Destination: /);
    await this.pick(place);
    await this.seeHeading('Edit order');
  }

  /** The price that a button offers, once it offers one. */
  async priceOn(button) {
    await expect(button).toHaveAccessibleName(/\d+\s₽$/);
    await expect(button).toBeEnabled();
    return Number((await button.getAttribute('aria-label')).match(/(\d+)\s₽$/)[1]);
  }

  async writeInChat(text) {
    await this.field('Message').fill(text);
    await this.tap('Send');
  }
}
