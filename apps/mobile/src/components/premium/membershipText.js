import { getLocalDate } from '@daystone/domain/dates';
import { FREE_YEAR_CHAPTER_COUNT } from '@daystone/domain/premium';
import { SUBSCRIPTION_PRODUCTS } from '@daystone/domain/subscriptions';
import { formatDate } from '../../utils/formatDates';
import { PERIOD_NAMES } from './storeDetails';

const REMAINING_CHAPTER_TEXTS = {
  1: 'One more full chapter earns',
  2: 'Two more full chapters earn',
  3: 'Three more full chapters earn',
};

function formatEndDate(instant) {
  return formatDate(getLocalDate(instant), 'shortWithYear');
}

/** Returns `{ title, detail }`. `subscription` is missing until the server has described it. */
export function describePremiumPlan({ user, source, subscription }) {
  if (source === 'freeYear') {
    return { title: 'A year on us', detail: `Yours until ${formatEndDate(user.premiumUntil)}` };
  }

  const endDate = formatEndDate(user.subscriptionExpiresAt);
  const product = SUBSCRIPTION_PRODUCTS.find(
    ({ productId }) => productId === subscription?.productId,
  );
  if (!product) return { title: 'Subscription', detail: `Paid until ${endDate}` };
  return {
    title: `${PERIOD_NAMES[product.period]} subscription`,
    detail: `${subscription.isAutoRenewing ? 'Renews' : 'Ends'} on ${endDate}`,
  };
}

export function describeFreeYear({ user, source, chapterCount, today }) {
  if (source === 'freeYear') return 'Earned by living four full chapters.';
  if (!user.premiumUntil) {
    const remainingText = REMAINING_CHAPTER_TEXTS[FREE_YEAR_CHAPTER_COUNT - chapterCount];
    return `${remainingText ?? 'Four full chapters earn'} a year of Premium.`;
  }

  const endDate = formatEndDate(user.premiumUntil);
  return getLocalDate(user.premiumUntil) > today
    ? `Your free year covers you until ${endDate}, even if you cancel the subscription.`
    : `The free year you earned ran until ${endDate}.`;
}
