import { HIGHEST_SCORE, LOWEST_SCORE } from '@agri/core/rules/score/bands';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import type { Download } from '../../../base/http/route';
import { type Block, renderPdf } from '../../../base/pdf';
import { formatsIn, type Params, say } from '../../../base/words';
import type { underwriting } from '@agri/core/locales/en/server/underwriting';
import { readScore } from './read-score';

export async function writeScoreReport(ctx: Context, actor: Member): Promise<Download> {
  const { language, business } = actor;
  const { score, band, uncapped, factors, reasons, missing, history, rule_version } = await readScore(
    ctx,
    actor,
  );
  const word = (key: keyof typeof underwriting.report, params?: Params) =>
    say(language, `underwriting.report.${key}`, params);
  const months = history.filter((month) => month.score !== null);

  const standing: Block[] =
    score === null
      ? [
          { kind: 'heading', text: word('notScored') },
          ...missing.map(({ title, next_step }): Block => ({
            kind: 'paragraph',
            text: `${title}\n${next_step}`,
          })),
        ]
      : [
          { kind: 'heading', text: word('score', { score, most: HIGHEST_SCORE, band }) },
          {
            kind: 'table',
            columns: [
              { title: word('factor'), share: 3 },
              { title: word('points'), figures: true },
              { title: word('most'), figures: true },
            ],
            rows: [
              [word('base'), String(LOWEST_SCORE), String(LOWEST_SCORE)],
              ...factors.map(({ factor, points, most }) => [
                say(language, `underwriting.factors.${factor}`),
                String(points),
                String(most),
              ]),
            ],
            total: [word('total'), String(uncapped), String(HIGHEST_SCORE)],
          },
          { kind: 'heading', text: word('reasons') },
          {
            kind: 'table',
            columns: [
              { title: word('reason'), share: 3 },
              { title: word('nextStep'), share: 3 },
              { title: word('missed'), figures: true },
            ],
            rows: reasons.map(({ title, next_step, points_missed }) => [
              title,
              next_step,
              String(points_missed),
            ]),
          },
          { kind: 'heading', text: word('history') },
          {
            kind: 'rows',
            rows: months.map((each) => [formatsIn(language).fullMonth(each.month), String(each.score)]),
          },
        ];

  const bytes = await renderPdf({
    title: word('title'),
    subtitle: word('subtitle', { name: business.legal_name, on: ctx.today }),
    footer: word('version', { rule_version }),
    blocks: [...standing, { kind: 'paragraph', small: true, text: word('notBureau') }],
  });
  return { name: `credit-score-${ctx.today}.pdf`, bytes };
}
