// Small files in the formats of the four feeds, and a loopback server for them.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { strToU8, zipSync } from 'fflate';

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

export function buildEcbXml(date: string, rates: object) {
  const entries = Object.entries(rates).map(
    ([currency, rate]) => `<Cube currency='${currency}' rate='${rate}'/>`
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
      <Cube><Cube time='${date}'>${entries.join('')}</Cube></Cube>
    </gesmes:Envelope>`;
}

export function buildInforEuroJson(rates: object) {
  return JSON.stringify(
    Object.entries(rates).map(([isoA3Code, value]) => ({ isoA3Code, value }))
  );
}

export function buildUkCsv(rows: string[], unit = 'pence/litre') {
  const header = `\ufeffDate,ULSP Pump price in ${unit},ULSD Pump price in ${unit}`;
  return [header, ...rows].join('\r\n');
}

function buildCellXml(value: unknown, reference: string) {
  if (value === null) return '';
  if (value instanceof Date) {
    const serial = (value.getTime() - EXCEL_EPOCH_MS) / DAY_MS;
    return `<c r="${reference}" s="1"><v>${serial}</v></c>`;
  }
  if (typeof value === 'number')
    return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

export function buildWorkbook(rows: unknown[][]) {
  const rowsXml = rows.map((row, rowIndex) => {
    const cells = row.map((value, columnIndex) =>
      buildCellXml(value, `${'ABCDEFG'[columnIndex]}${rowIndex + 1}`)
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  const relationshipsUri =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${relationshipsUri}"><sheets><sheet name="Prices" sheetId="1" r:id="rId1"/></sheets></workbook>`
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships><Relationship Id="rId1" Type="${relationshipsUri}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`
      ),
      'xl/styles.xml': strToU8(
        '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>'
      ),
      'xl/worksheets/sheet1.xml': strToU8(
        `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`
      ),
    })
  );
}

/** `files` maps a path to a body or to a response handler; other paths get 500. */
export async function startFeedServer() {
  const files = new Map();
  const requestedUrls: string[] = [];
  const server = createServer((request, response) => {
    requestedUrls.push(request.url!);
    const file = files.get(request.url!.split('?')[0]);
    if (typeof file === 'function') file(response);
    else response.writeHead(file === undefined ? 500 : 200).end(file);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    files,
    requestedUrls,
    settings: {
      ECB_RATES_URL: `${url}/ecb`,
      INFOREURO_RATES_URL: `${url}/inforeuro`,
      OIL_BULLETIN_URL: `${url}/eu-oil-bulletin`,
      UK_FUEL_URL: `${url}/uk-desnz`,
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
