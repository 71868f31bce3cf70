import { readFileSync } from 'node:fs';

import { formatYuan, toChinaDay } from '@xincheng/domain';

const STYLES = readFileSync(new URL('cashier.css', import.meta.url), 'utf8');

/** What the payment form offers in each category, before the tester changes it. */
const SAMPLE_ORDERS = {
  in_store: { title: '到店付款', merchant: '街角便利店', amount: '18.50' },
  food_delivery: { title: '外卖', merchant: '巷口面馆', amount: '32.00' },
  rides: { title: '打车', merchant: '顺途出行', amount: '26.80' },
  shopping: { title: '购物', merchant: '拾光书店', amount: '68.00' },
  cinema: { title: '电影', merchant: '星光影城', amount: '90.00' },
  local_services: { title: '生活服务', merchant: '净衣坊洗衣', amount: '45.00' },
};
const GRANT_MODE_LABELS = { confirm: '确认到账', reject: '拒绝', hang: '无响应' };

class Markup extends String {}

function escapeValue(value) {
  if (Array.isArray(value)) return value.map(escapeValue).join('');
  if (value instanceof Markup) return value;
  return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except the result of another `html` template. */
function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(escapeValue)));
}

function renderPage({ title, error, content }) {
  return html`<!doctype html>
    <html lang="zh-CN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · 模拟支付平台</title>
        ${new Markup(`<style>${STYLES}</style>`)}
      </head>
      <body>
        <header><b>模拟支付平台</b><span>测试环境 · Sandbox</span></header>
        <h1>${title}</h1>
        ${error && html`<p class="error" role="alert">${error}</p>`} ${content}
      </body>
    </html>`;
}

function renderAmountCard(label, amountFen, caption) {
  return html`<section class="hero">
    <p>${label}</p>
    <strong><small>¥</small>${formatYuan(amountFen)}</strong>
    <p>${caption}</p>
  </section>`;
}

function renderTopUpForm(link) {
  return html`${renderAmountCard('充值金额', link.amountFen, link.companyName)}
    <dl class="card">
      <dt>付款方式</dt>
      <dd>企业网银（模拟）</dd>
      <dt>收款账户</dt>
      <dd>企业福利专户</dd>
      <dt>手续费</dt>
      <dd>¥0.00</dd>
    </dl>
    <form method="post"><button>确认充值</button></form>`;
}

/** Draws the token as bars. It is a picture of a payment code: no scanner reads it. */
function renderPaymentCode(token) {
  const values = [...token.replaceAll('-', '')].map((digit) => parseInt(digit, 16));
  const bars = values.map(
    (value) => html`<i style="flex:${(value % 3) + 1}"></i><u style="flex:${(value % 2) + 1}"></u>`,
  );
  return html`<section class="card code">
    <div role="img" aria-label="付款码示意图">${bars}</div>
    <p>向收银员出示付款码，在下方模拟商户扫码</p>
  </section>`;
}

function renderPaymentForm({ link, balanceFen, form }) {
  const { merchant, amount } = form ?? SAMPLE_ORDERS[link.category];
  return html`${renderAmountCard('福利余额', balanceFen, '不过期 · 无手续费')}
    ${link.category === 'in_store' ? renderPaymentCode(link.token) : ''}
    <form method="post">
      <div class="card fields">
        <label>商户<input name="merchant" value="${merchant}" maxlength="40" required /></label>
        <label>
          金额（元）<input name="amount" value="${amount}" inputmode="decimal" required />
        </label>
      </div>
      <button>确认付款</button>
    </form>`;
}

export function renderLinkPage({ link, balanceFen, cancelUrl, form, error }) {
  const body = link.topUpId ? renderTopUpForm(link) : renderPaymentForm({ link, balanceFen, form });
  return renderPage({
    title: link.topUpId ? '企业充值' : SAMPLE_ORDERS[link.category].title,
    error,
    content: html`${body}
      <nav><a href="${cancelUrl}">取消并返回薪程</a><a href="/">商户退款</a></nav>`,
  });
}

function renderPaymentRow({ transactionId, merchant, amountFen, refundableFen, occurredAt }) {
  const refundedFen = amountFen - refundableFen;
  const refundNote = refundedFen > 0 ? html`<p>已退 ¥${formatYuan(refundedFen)}</p>` : '';
  const refundForm = html`<form method="post">
    <input type="hidden" name="transactionId" value="${transactionId}" />
    <input
      name="amount"
      value="${formatYuan(refundableFen)}"
      inputmode="decimal"
      aria-label="退款金额"
    />
    <button>退款</button>
  </form>`;
  return html`<li>
    <div>
      <b>${merchant}</b>
      <p>${toChinaDay(occurredAt).slice(5)} · ¥${formatYuan(amountFen)}</p>
      ${refundNote}
    </div>
    ${refundableFen > 0 ? refundForm : ''}
  </li>`;
}

export function renderConsolePage({ payments, grantMode, error }) {
  const modeButtons = Object.entries(GRANT_MODE_LABELS).map(
    ([mode, label]) =>
      html`<button name="grants" value="${mode}" aria-pressed="${mode === grantMode}">
        ${label}
      </button>`,
  );
  const emptyRow = html`<li><p>还没有付款。在薪程的钱包里点“去付款”试一试。</p></li>`;
  return renderPage({
    title: '商户后台',
    error,
    content: html`<h2>收到福利发放时</h2>
      <form method="post" class="segments">${modeButtons}</form>
      <h2>最近的付款</h2>
      <ul class="card">
        ${payments.length > 0 ? payments.map(renderPaymentRow) : emptyRow}
      </ul>`,
  });
}

export function renderMessagePage(message) {
  const content = html`<nav><a href="/">商户退款</a></nav>`;
  return renderPage({ title: '无法付款', error: message, content });
}
