export function setPurchaseOutcome(page, outcome) {
  return page.evaluate(
    (value) => window.daystone.services.billing.controls.setOutcome(value),
    outcome,
  );
}

export function approvePendingPurchase(page) {
  return page.evaluate(() => window.daystone.services.billing.controls.approvePendingPurchase());
}
