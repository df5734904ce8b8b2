import { createJsonReply, createReply, type FakeReply, type FakeRequest } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { OWN_NUMBERS } from '../sample-household';
import { FakeFaxLine, type FaxUpload } from './fax-line';

const UPLOAD_PART = /^\r\nContent-Disposition: form-data; name="(\w+)"\r\n\r\n(.*)\r\n$/;

/** Returns undefined unless the body has exactly the parts that the router's own page sends. */
function parseUpload({ method, headers, body }: FakeRequest): FaxUpload | undefined {
  const boundary = /^multipart\/form-data; boundary=(.+)/.exec(headers['content-type'] ?? '')?.[1];
  const sections = body.toString().split(`--${boundary}`);
  const parts = sections.slice(1, -1).map(section => UPLOAD_PART.exec(section));
  const isValid =
    method === 'POST' &&
    headers['content-length'] !== undefined &&
    sections.at(-1)?.startsWith('--') &&
    parts.map(part => part?.[1]).join() === 'sid,NumDest,NumSrc,FaxUploadFile';
  const [, destination = '', source = '', content = ''] = parts.map(part => part?.[2]);
  return isValid ? { destination, source, sff: Buffer.from(content, 'base64') } : undefined;
}

function createPageReply(content: string): FakeReply {
  return createReply(
    'text/html; charset=utf-8',
    `<!DOCTYPE html><html><body><div class="page_content">\n${content}</div></body></html>`,
  );
}

function renderFaxForm(sendingNumbers: string[]): string {
  const options = sendingNumbers.map(number => `<option value="${number}">${number}</option>`);
  return `<form><select id="uiFonbooks" name="fonbooks"><option value="manu">Manuell</option></select>
<select id="uiViewFromNum" name="src_num">${options.join('')}</select></form>
<script>var g_mode="${sendingNumbers.length > 0 ? 'fax_write' : ''}";</script>`;
}

function createRefusal(reason: string): FakeReply {
  return createPageReply(`<p>Das Fax konnte nicht gesendet werden. (${reason})</p>`);
}

export function installOutbox({ web, profile, secondFactor, triggers }: RouterCore) {
  const line = new FakeFaxLine(profile.osVersion);
  /** Without a number, the fax function is not set up. */
  const settings = { sendingNumbers: [OWN_NUMBERS.fax, OWN_NUMBERS.office] };
  const checksRecipients = profile.osVersion >= 8;

  /** Only a domestic number with its area code is exempt. */
  function needsSecondFactor(destination: string): boolean {
    return checksRecipients && (secondFactor.isRequired || !/^0[1-9]/.test(destination));
  }

  function checkRecipient(destination: string): FakeReply {
    return createJsonReply({
      data: /^[\d*#]{1,40}$/.test(destination)
        ? { btn_send: 'ok', needs2FA: needsSecondFactor(destination) }
        : { btn_send: 'valerror', valerror: { tomark: ['dest_num'] } },
    });
  }

  web.addRoute('/fon_devices/fax_send.lua', {
    right: 'Phone',
    handleRequest({ fields }) {
      if (fields.get('query') === 'refresh') {
        return createJsonReply(line.readStatus());
      }
      return fields.has('btn_send') && checksRecipients
        ? checkRecipient(fields.get('dest_num') ?? '')
        : createPageReply(renderFaxForm(settings.sendingNumbers));
    },
  });

  web.addRoute('/cgi-bin/firmwarecfg', {
    right: 'Phone',
    handleRequest(request) {
      const upload = parseUpload(request);
      if (!upload || line.isBusy || !settings.sendingNumbers.includes(upload.source)) {
        return createRefusal('Interner Fehler');
      }
      if (needsSecondFactor(upload.destination) && !secondFactor.consumeConfirmation()) {
        return createRefusal('Die Ausführung muss zusätzlich bestätigt werden.');
      }
      line.start(upload);
      return createPageReply(
        '<p>Das Fax wird gesendet.</p><form><input type="hidden" name="progress" value="start"></form>',
      );
    },
  });

  triggers.set('Fail the next fax', () => line.failNextFax());
  return { line, settings };
}
