import type { Command } from '@/types/assistant';
import { POLITELY } from '../calendar/spoken/requests';
import { refusal } from '../assistant/refusal';
import type { Core } from '../core';
import { findPeriod } from '../english/periods';
import { phrase } from '../english/phrase';
import { READ_ONLY } from '../subscription';
import { counted } from '../text/counted';
import { oneLine } from '../text/toMarkup';
import { moneyText } from './money';
import { sumPurchases } from './purchaseTable';

const ALL_TIME = '(?:in )?total|altogether|overall|(?:of |in )?all time|in all|ever';

const PHRASES = {
  question: phrase`${POLITELY}(?:(?:tell me|remind me|show(?: me)?|do you know),? )*(?:(?:how much(?: money)?|what) (?:(?:did|have) (?:I|we)|(?:I|we)(?:['’]ve| have)?) (?:been )?(?:spen[dt]|spending|(pay|paid))|(?:(?:what|how much)(?:['’]s| is| was| are| were) )?(?:(?:my|our) (?:total )?|(?:the )?total )(?:spending|spend|expenses))\b(.*)$`,
  allTime: phrase`\b(?:${ALL_TIME})\b`,
  filler: new RegExp(String.raw`\b(?:${ALL_TIME}|so far|please)\b|[?!,]|\.$`, 'gi'),
  merchant: /^(at|in|with|on|to|for) (?:the )?(.*[\p{L}\p{N}].*)$/iu,
};

/** "How much did I spend last month at Lidl?" The index does the sum; no model is asked. */
export function createSpendingCommand({ device, index, folder, subscription }: Core): Command {
  return async (text) => {
    const [, saidPay, details] = PHRASES.question.exec(oneLine(text)) ?? [];
    if (details === undefined) return null;
    const now = device.clock.now();
    const period = findPeriod(details, now);
    const rest = (period?.rest ?? details).replace(PHRASES.filler, '').trim();
    const [, preposition, merchant] = PHRASES.merchant.exec(rest) ?? [];
    if (rest && !merchant) return null;
    if (!subscription.isActive()) return refusal('spending', READ_ONLY);

    // A half-built index would give a wrong sum.
    await folder.scanned();
    const isAllTime = merchant || PHRASES.allTime.test(details);
    const asked = period ?? (isAllTime ? null : findPeriod('this month', now));
    const span = { start: asked?.start ?? 0, end: Math.min(asked?.end ?? Infinity, now + 1) };
    const totals = await sumPurchases(index, span, merchant);
    const scope = [merchant && `at ${merchant}`, asked?.label ?? 'so far']
      .filter(Boolean)
      .join(' ');
    if (totals.length > 0) {
      const count = totals.reduce((sum, total) => sum + total.count, 0);
      const sums = totals.map(moneyText).join(' and ');
      return {
        did: 'spending',
        text: `You spent ${sums} ${scope}, on ${counted(count, 'purchase')}.`,
      };
    }

    // "What did I pay for the sofa?" names no known merchant, and a note may hold the answer.
    const mayBeInNotes = merchant && (saidPay || preposition?.toLowerCase() !== 'at');
    const ever = mayBeInNotes && (await sumPurchases(index, { start: 0, end: now + 1 }, merchant));
    if (ever && ever.length === 0) return null;
    return { did: 'spending', text: `No purchases are logged ${scope}.` };
  };
}
