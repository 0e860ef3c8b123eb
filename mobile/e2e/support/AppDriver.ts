import {
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';

import type { LineId } from 'components/map/style/lineLayers';
import type { SimulatedPermission } from '../../dev/location/locationSimulator';
import { UNHANDLED_ERROR_PREFIX } from '../../dev/standIns/consoleCrashReporter';
import {
  computeDelayUntilHourMs,
  getFixedDepartureTime,
} from './departureTime';
import { STANDARD_PHONE, type Device } from './devices';

interface SignInOptions {
  /** Defaults to the test's own account. */
  email?: string;
  permission?: SimulatedPermission;
  skipsOnboarding?: boolean;
  /** Advances the app's clock to this local hour. Routes then depart by that clock. */
  clockHour?: number;
}

/** One phone running the preview. Anything else is reachable through `wendDev` in `page.evaluate`. */
export class AppDriver {
  /** Uncaught exceptions, unhandled rejections and crash reports. */
  readonly errors: string[] = [];
  readonly apiUrl = process.env.WEND_API_URL!;
  private readonly previewUrl = process.env.WEND_PREVIEW_URL!;
  private cdpSession?: CDPSession;
  private isDepartureFixed = true;

  constructor(
    readonly page: Page,
    readonly email: string,
  ) {
    page.on('pageerror', (error) =>
      this.errors.push(error.stack ?? error.message),
    );
    page.on('console', (message) => {
      if (message.text().startsWith(UNHANDLED_ERROR_PREFIX))
        this.errors.push(message.text());
    });
  }

  /** Starts the app, or restarts it with everything that it has stored. */
  async launch(): Promise<void> {
    await this.setSafeAreaInsets(STANDARD_PHONE.safeAreaInsets);
    const bundleResponse = this.page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: 0 },
    );
    await this.page.goto(`${this.previewUrl}/?apiUrl=${this.apiUrl}`);
    const bundle = await bundleResponse;
    if (!bundle.ok()) {
      const metroError = await this.page.request.get(bundle.url());
      throw new Error(
        `The preview did not bundle: ${(await metroError.json()).message}`,
      );
    }
    expect(this.errors, 'errors during launch').toEqual([]);
    await this.page.waitForFunction(
      () => wendDev.store.getState().session.status !== 'launching',
    );
    if (this.isDepartureFixed) await this.fixDepartureTime();
  }

  /** Launches the app and signs in without the Sign-in screen. By default it ends on Home. */
  async launchSignedIn({
    email = this.email,
    skipsOnboarding = true,
    permission = skipsOnboarding ? 'always' : 'undetermined',
    clockHour,
  }: SignInOptions = {}): Promise<void> {
    this.isDepartureFixed = clockHour === undefined;
    await this.launch();
    if (clockHour !== undefined)
      await this.advanceClock(computeDelayUntilHourMs(clockHour));
    await this.setPermission(permission);
    await this.page.evaluate(
      async (options) => {
        await wendDev.signIn(options.email);
        if (options.skipsOnboarding) wendDev.completeOnboarding();
      },
      { email, skipsOnboarding },
    );
  }

  async readInboxCode(email = this.email): Promise<string> {
    const response = await this.page.request.get(`${this.apiUrl}/dev/inbox`, {
      params: { email },
    });
    await expect(response).toBeOK();
    return (await response.json()).code;
  }

  /** Changes the location permission as system settings would, then returns to the app. */
  async setPermission(permission: SimulatedPermission): Promise<void> {
    await this.page.evaluate((value) => {
      wendDev.locationSimulator.setPermission(value);
      document.dispatchEvent(new Event('visibilitychange'));
    }, permission);
  }

  /** Airplane mode. The app's own files still load, as they do on a phone. */
  async goOffline(): Promise<void> {
    await this.emulateNetwork({ offline: true });
  }

  async goOnline(): Promise<void> {
    await this.emulateNetwork({ offline: false });
  }

  /** Skips `durationMs` and delivers the location fixes of that time. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate(
      (value) => wendDev.advanceClock(value),
      durationMs,
    );
  }

  async setSafeAreaInsets(insets: Device['safeAreaInsets']): Promise<void> {
    const session = await this.getCdpSession();
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** The topmost screen's map. */
  getMap(): Locator {
    return this.page.getByTestId('map').filter({ visible: true }).last();
  }

  async expectLineOnMap(lineId: LineId | 'savedBasemap'): Promise<void> {
    await expect(this.getMap()).toHaveAttribute(
      'data-drawn-lines',
      new RegExp(`\\b${lineId}\\b`),
    );
  }

  /** The app's clock stays at real time, on which the sync and subscription tests rely. */
  private async fixDepartureTime(): Promise<void> {
    await this.page.evaluate((departureTime) => {
      wendDev.services.httpClient.interceptors.request.use((config) => {
        if (config.data?.departureTime) {
          config.data = { ...config.data, departureTime };
        }
        return config;
      });
    }, getFixedDepartureTime());
  }

  /** Playwright's `setOffline` would also block the preview's own files. */
  private async emulateNetwork({
    offline,
  }: {
    offline: boolean;
  }): Promise<void> {
    const session = await this.getCdpSession();
    const conditions = {
      offline,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    };
    const urlPattern = `*://${new URL(this.apiUrl).host}/*`;
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditionsByRule', {
      matchedNetworkConditions: offline ? [{ ...conditions, urlPattern }] : [],
    });
    await session.send('Network.overrideNetworkState', conditions);
  }

  private async getCdpSession(): Promise<CDPSession> {
    return (this.cdpSession ??= await this.page
      .context()
      .newCDPSession(this.page));
  }
}
