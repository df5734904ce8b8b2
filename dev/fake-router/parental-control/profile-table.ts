import { createReply } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { escapeText } from '../core/xml';
import type { FakeFamily } from './family-state';
import { BUILT_IN_TYPES, type FakeProfile } from './sample-family';
import type { FakeTickets } from './tickets';

function renderRow({ id, name }: FakeProfile): string {
  const text = escapeText(name);
  return (
    `<tr><td class="name" title="${text}"><span>${text}</span></td><td class="btncolumn">` +
    `<button type="submit" name="edit" value="${id}"></button>` +
    `<button type="submit" name="delete" value="${id}"${BUILT_IN_TYPES[id] ? ' disabled' : ''}></button></td></tr>`
  );
}

function renderTickets({ entries }: FakeTickets): string {
  const cells = entries.map(({ code }) => `<td id="Ticket-${code}">${code}</td>`);
  const list = entries.map(({ code, status }, index) => ({
    id: code,
    assigned: status === 'unmarked' ? '0' : '1',
    _node: `ticket${index}`,
  }));
  return `<table id="uiTickets"><tr>${cells.join('')}</tr></table><script>var tickets = ${JSON.stringify(list)};</script>`;
}

/** The page that lists the profiles and the tickets. */
export function installProfileTable({ web }: RouterCore, family: FakeFamily, tickets: FakeTickets) {
  const createPageReply = () =>
    createReply(
      'text/html',
      `<table id="uiProfileList"><tr class="thead"><th class="name">Name</th></tr>${family.profiles.map(renderRow).join('')}</table>${renderTickets(tickets)}`,
    );

  web.addPage('kidPro', {
    right: 'BoxAdmin',
    handleRequest({ fields }) {
      const deletedId = fields.get('delete');
      if (deletedId && !BUILT_IN_TYPES[deletedId]) {
        family.listMembers(deletedId).forEach(host => family.assignProfile(host, 'filtprof1'));
        family.profiles = family.profiles.filter(({ id }) => id !== deletedId);
      }
      return createPageReply();
    },
  });
  web.addRoute('/internet/kids_profilelist.lua', {
    right: 'BoxAdmin',
    handleRequest({ method, fields }) {
      if (method === 'POST' && fields.has('refresh')) {
        tickets.replaceAll();
      }
      return createPageReply();
    },
  });
}
