import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { AccrualRecord, AssociationDetails } from '@kalitka/api-types/records';

import { apiUrl, databaseUrl, serverDirectory } from './environment';

const bankDetails = {
  inn: '0099000014',
  payeeName: 'СНТ "Демо-Берёзка"',
  account: '40703810600000000101',
  bankName: 'АО "Демонстрационный банк"',
  bic: '040699991',
  corrAccount: '30101810900000000991',
};

/** An association of the test's own, acting through the records API. */
export class Board {
  private constructor(
    readonly name: string,
    readonly apiKey: string,
  ) {}

  static async create(name: string): Promise<Board> {
    const details: AssociationDetails = {
      name,
      region: 'Moscow Region',
      timeZone: 'Europe/Moscow',
      ...bankDetails,
    };
    const { stdout } = await promisify(execFile)(
      'go',
      [
        'run',
        './cmd/kalitka',
        'association',
        'create',
        '--name',
        name,
        '--region',
        details.region,
        '--time-zone',
        details.timeZone,
      ],
      { cwd: serverDirectory, env: { ...process.env, DATABASE_URL: databaseUrl } },
    );
    const board = new Board(name, JSON.parse(stdout).apiKey);
    await board.send('PUT', '/records/association', details);
    return board;
  }

  async send<Body = unknown>(method: string, path: string, body?: object): Promise<Body> {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.apiKey}` },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  async put(kind: string, ...items: object[]): Promise<void> {
    await this.send('PUT', `/records/${kind}`, { items });
  }

  /** The entry's externalId is the e-mail, and each plot's is its number. */
  async putMember(email: string, ...plotNumbers: string[]): Promise<void> {
    await this.put(
      'plots',
      ...plotNumbers.map((number) => ({ externalId: number, number, areaM2: '600' })),
    );
    await this.put('members', {
      externalId: email,
      email,
      fullName: 'Anna Sokolova',
      plotExternalIds: plotNumbers,
    });
  }

  async putAccrual(overrides: Partial<AccrualRecord> = {}): Promise<void> {
    await this.put('accruals', {
      externalId: 'road',
      plotExternalId: '12',
      period: '2025-10-01',
      item: 'Road repair',
      amountKop: 245000,
      dueDate: '2025-11-15',
      formulaText: 'Fixed sum for a plot',
      ...overrides,
    });
  }
}
