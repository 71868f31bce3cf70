import path from 'node:path';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SAFE_AREA = { top: 44, bottom: 20 };
const MAX_PAGE_HEIGHT = 3000;
const ANIMATION_MS = 350;
const RENDER_MS = 150;
const STEP_TIMEOUT_MS = 60_000;

// The last variant is the state in which a scene's steps run.
const VARIANTS = [
  { name: 'zh-dark', language: 'zh', theme: 'dark', viewport: PHONE },
  { name: 'en-dark', language: 'en', theme: 'dark', viewport: PHONE },
  { name: 'en-light', language: 'en', theme: 'light', viewport: PHONE },
  { name: 'en-small', language: 'en', theme: 'light', viewport: SMALL_PHONE },
  { name: 'zh-light', language: 'zh', theme: 'light', viewport: PHONE },
];

// The browser logs every failed request, including a callable's expected refusal.
const NETWORK_LOG_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore backend/;
const BROKEN_TEXT_PATTERN = /\bNaN\b|\bundefined\b|\[object Object\]|\{\{\w+\}\}/;

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Opens the preview in a new browser profile and returns the steps that a scene is written with. */
export async function createDriver({ browser, previewUrl, ports, outputDirectory }) {
  const context = await browser.newContext({
    viewport: PHONE,
    deviceScaleFactor: 1.5,
    locale: 'zh-CN',
    timezoneId: 'Asia/Shanghai',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  await context.addInitScript((previewPorts) => Object.assign(globalThis, { previewPorts }), ports);
  // A development bundle connects to Metro, which is not running.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA });

  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isError = message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text());
    if (isError) errors.push(message.text());
  });
  await page.goto(previewUrl);
  await page.waitForFunction(() => globalThis.preview?.getRouteName());

  const onScreen = page.locator(':visible:not([aria-hidden="true"] *)');
  const findText = (text) => page.getByText(text).and(onScreen).last();
  const findControl = (name) =>
    page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }))
      .and(onScreen)
      .last();
  const saveImage = (name, variantName) =>
    page.screenshot({ path: path.join(outputDirectory, `${name}.${variantName}.png`) });

  async function captureVariant(name, { name: variantName, viewport, ...preferences }) {
    await page.setViewportSize(viewport);
    await page.evaluate((patch) => globalThis.preview.updatePreferences(patch), preferences);
    await page.waitForTimeout(RENDER_MS);
    const [brokenText] = BROKEN_TEXT_PATTERN.exec(await page.innerText('body')) ?? [];
    if (brokenText) errors.push(`Screen ${name}.${variantName} shows "${brokenText}"`);
    await saveImage(name, variantName);
  }

  async function captureWholePage(name) {
    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight === 0) return;
    const height = Math.min(MAX_PAGE_HEIGHT, PHONE.height + hiddenHeight);
    await page.setViewportSize({ ...PHONE, height });
    await page.waitForTimeout(RENDER_MS);
    await saveImage(name, 'zh-whole');
    await page.setViewportSize(PHONE);
  }

  return {
    page,
    errors,
    close: () => context.close(),
    /** Signs in as a demo account or as a user from `demo.server.createUser`. */
    async signIn({ wechatCode }) {
      await page.evaluate((code) => globalThis.preview.signIn(code), wechatCode);
      await page.waitForFunction(() => globalThis.preview.getRouteName() === 'Home');
    },
    open: (name, params) =>
      page.evaluate((route) => globalThis.preview.openRoute(...route), [name, params]),
    /** Presses the control whose whole text or label is `name`, a string or a RegExp. */
    press: (name) => findControl(name).click(),
    async type(label, text) {
      const input = page.getByLabel(label, { exact: true }).and(onScreen).last();
      // An amount field reformats its text on focus, which would undo the selection that fill makes.
      await input.click();
      await input.fill(text);
    },
    waitForText: (text) => findText(text).waitFor(),
    setOffline: (isOffline) => context.setOffline(isOffline),
    /** Presses `name` and answers its file picker with `[{ name, mimeType, buffer }]`. */
    async pickFiles(name, files) {
      const chooser = page.waitForEvent('filechooser');
      await findControl(name).click();
      await (await chooser).setFiles(files);
    },
    /** Saves the current screen in every variant, and whole when it scrolls. */
    async capture(name) {
      await page.waitForTimeout(ANIMATION_MS);
      for (const variant of VARIANTS) await captureVariant(name, variant);
      await captureWholePage(name);
    },
    saveFailure: (name) => saveImage(name, 'failure'),
  };
}
