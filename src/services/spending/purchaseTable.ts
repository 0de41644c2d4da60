import { millisecondsInMinute } from 'date-fns/constants';
import type { Span } from '@/types/calendar';
import type { Index, Indexer } from '@/types/queue';
import type { Money, Purchase } from '@/types/spending';
import { joinPrefixes } from '../english/words';
import { LIST, list } from '../index/lists';
import { foldedWords } from '../text/fold';
import { readPurchase } from './purchaseFile';

export interface ListedPurchase extends Purchase {
  noteId: string;
  /** The same payment was logged in the minute before, as when an automation fires twice. */
  mayBeDouble: boolean;
}

export interface Total extends Money {
  count: number;
}

/**
 * A name as it sounds, since the bank and the speaker spell it differently: "Tesco’s", "Cafe Nero",
 * "Marks and Spencer", "the Coop". Spaced so that a search matches whole words.
 */
function wordsOf(merchant: string): string {
  const words = foldedWords(joinPrefixes(merchant.replace(/['’]/g, '').replaceAll('&', ' and ')));
  return ['', ...words, ''].join(' ').replace(/([a-z])(?=\1)|(?<=[a-z]{3})s(?= )/g, '');
}

export const purchaseIndexer: Indexer = {
  async add(sql, notes) {
    const rows = notes.flatMap((note) => {
      const purchase = note.kind === 'purchase' && readPurchase(note);
      if (!purchase || !purchase.ok) return [];
      const { merchant, minor, currency, paidAt, card } = purchase.value;
      return [[note.key, merchant, wordsOf(merchant), minor, currency, paidAt, card]];
    });
    if (rows.length > 0)
      await sql.runEach('INSERT INTO purchases VALUES (?, ?, ?, ?, ?, ?, ?)', rows);
  },
  async remove(sql, keys) {
    await sql.query(`DELETE FROM purchases WHERE key IN ${LIST}`, [list(keys)]);
  },
};

/** Newest first. */
export async function listPurchases(index: Index, limit: number): Promise<ListedPurchase[]> {
  const rows = await index.query<Purchase & { noteId: string; twins: number }>(
    `SELECT (SELECT id FROM notes WHERE key = this.key) AS noteId,
       merchant, minor, currency, paid_at AS paidAt, card,
       EXISTS (
         SELECT 1 FROM purchases
         WHERE paid_at BETWEEN this.paid_at - ${millisecondsInMinute} AND this.paid_at
           AND (paid_at, key) < (this.paid_at, this.key)
           AND (merchant, minor, currency) = (this.merchant, this.minor, this.currency)
       ) AS twins
     FROM purchases AS this ORDER BY paid_at DESC, key DESC LIMIT ?`,
    [limit],
  );
  return rows.map(({ twins, ...purchase }) => ({ ...purchase, mayBeDouble: twins > 0 }));
}

/** One total a currency, the most used first. */
export const sumPurchases = (index: Index, { start, end }: Span, merchant = '') =>
  index.query<Total>(
    `SELECT currency, sum(minor) AS minor, count(*) AS count FROM purchases
     WHERE paid_at >= ? AND paid_at < ? AND instr(merchant_words, ?)
     GROUP BY currency ORDER BY count DESC, currency`,
    [start, end, wordsOf(merchant)],
  );
