import assert from 'node:assert/strict';
import { parseXml } from '../../src/data/router/client/xml';
import { parseBlockList } from '../../src/data/router/phonebook/block-list.api';
import { encodeEditedContact } from '../../src/data/router/phonebook/contact-encoder';
import { parseContact, parseContactList } from '../../src/data/router/phonebook/contact-parser';
import { toContactFormValues } from '../../src/domain/phonebook/contact-form';
import type { CaptureCheck } from './capture-check';

export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    pathPattern: /phonebook\.xml$/,
    checkCapture: text =>
      assert.deepEqual(
        parseContactList(text).map(({ numbers, isVip }) => [numbers.length, isVip]),
        [
          [3, true],
          [2, true],
          [3, false],
        ],
      ),
  },
  {
    pathPattern: /phonebook_entry\.xml$/,
    checkCapture(text) {
      const element = parseXml(text, 'contact');
      const contact = parseContact(element);
      const savedXml = encodeEditedContact(text, contact, toContactFormValues(contact));
      assert.deepEqual(
        contact.numbers.map(({ type }) => type),
        ['home', 'mobile', 'work'],
      );
      assert.deepEqual(parseXml(savedXml, 'contact'), element);
    },
  },
  {
    pathPattern: /call_barring_export\.xml$/,
    checkCapture: text =>
      assert.deepEqual(
        parseBlockList(text, 'router').map(rule => rule.reason !== undefined),
        [false, true],
      ),
  },
];
