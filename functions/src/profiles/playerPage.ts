import {getAttributeScores} from '../../../domain/endorsements/playStyle';
import type {Language} from '../../../domain/language';
import {
  CAREER_STATISTICS,
  sumCareerStatistics,
  type CareerRow,
  type CareerStatistics,
} from '../../../domain/profiles/career';
import {PROFILE_LABELS} from '../../../domain/profiles/labels';
import type {Profile} from '../../../domain/profiles/types';
import {VISITOR} from '../../../domain/visibility';
import type {Context} from '../core/context';
import {html, type Html} from '../web/html';
import {readCareerRows} from './career';

type Labels = (typeof PROFILE_LABELS)[Language];

function renderPositions({positions}: Profile, labels: Labels): Html {
  const tags = positions.map(
    position => html`<span class="tag">${labels.positions[position]}</span>`,
  );
  return html`<p class="tags">${tags}</p>`;
}

function renderFacts(
  {foot, heightCm, weightKg, availability}: Profile,
  labels: Labels,
): Html | false {
  const facts = [
    {label: labels.facts.foot, value: foot && labels.feet[foot]},
    {label: labels.facts.height, value: heightCm && `${heightCm} cm`},
    {label: labels.facts.weight, value: weightKg && `${weightKg} kg`},
    {
      label: labels.facts.availability,
      value: availability
        .map(option => labels.availabilities[option])
        .join(', '),
    },
  ]
    .filter(({value}) => value)
    .map(
      ({label, value}) =>
        html`<div>
          <dt class="muted">${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return facts.length > 0 && html`<dl class="card facts">${facts}</dl>`;
}

function renderBadges({playStyle}: Profile, labels: Labels): Html | false {
  const cards = getAttributeScores(playStyle).flatMap(
    ({attribute, badge, points}) =>
      badge === 'none'
        ? []
        : html`<div class="card">
            <svg width="40" height="40" viewBox="0 0 36 36" aria-hidden="true">
              <path
                d="M18 0l15.5 9v18L18 36 2.5 27V9z"
                fill="var(--${badge})" />
              <text
                x="18"
                y="23"
                font-size="14"
                font-weight="700"
                text-anchor="middle">
                ${Math.floor(points)}
              </text>
            </svg>
            <b>${labels.attributes[attribute]}</b>
            <span class="muted">${labels.badges[badge]}</span>
          </div>`,
  );
  return (
    cards.length > 0 &&
    html`<h2>PlayStyle</h2>
      <div class="badges">${cards}</div>`
  );
}

function renderStatisticCells(statistics: CareerStatistics): Html[] {
  return CAREER_STATISTICS.map(
    name => html`<td><b>${statistics[name]}</b></td>`,
  );
}

function renderCareerRow(row: CareerRow): Html {
  return html`<tr>
    <td class="muted">${row.season}</td>
    <td class="club">
      ${row.clubName}
      ${row.isConfirmed && html`<span class="confirmed">✓</span>`}
    </td>
    ${renderStatisticCells(row)}
  </tr>`;
}

function renderCareer(rows: CareerRow[], {careerTable}: Labels): Html {
  const headings = CAREER_STATISTICS.map(
    name => html`<th>${careerTable[name]}</th>`,
  );
  const legend = html`<p class="muted">
    <span class="confirmed">✓</span> ${careerTable.confirmed}
  </p>`;
  return html`<h2>${careerTable.title}</h2>
    <table class="career">
      <thead class="muted">
        <tr>
          <th>${careerTable.season}</th>
          <th class="club">${careerTable.club}</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderCareerRow)}
      </tbody>
      <tfoot>
        <tr>
          <th colspan="2">${careerTable.total}</th>
          ${renderStatisticCells(sumCareerStatistics(rows))}
        </tr>
      </tfoot>
    </table>
    ${rows.some(({isConfirmed}) => isConfirmed) && legend}`;
}

export async function renderPlayerSections(
  {db}: Context,
  profile: Profile,
  language: Language,
): Promise<Html> {
  const labels = PROFILE_LABELS[language];
  const careerRows = await readCareerRows(db, VISITOR, profile);
  return html`${renderPositions(profile, labels)}
  ${renderFacts(profile, labels)} ${renderBadges(profile, labels)}
  ${careerRows.length > 0 && renderCareer(careerRows, labels)}`;
}
