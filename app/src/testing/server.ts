import { FLAGS } from '@agri/core/rules/settings';
import { AxiosError } from 'axios';
import { http } from '@/api/client';

export const NOW = '2027-01-06T04:11:00.000Z';

/** An answer to `GET /me`: a verified mill that buys and sells, unless `business` changes it or is null. */
export function me(business: object | null = {}, user = {}) {
  return {
    now: NOW,
    flags: Object.fromEntries(FLAGS.map((flag) => [flag, true])),
    user: {
      id: 'user-1',
      phone: '+919000000011',
      language: 'en',
      business_id: business && 'business-1',
      staff: false,
      scopes: [],
      created_at: NOW,
      ...user,
    },
    business: business && {
      id: 'business-1',
      legal_name: 'Tapti Agro Mills',
      type: 'processor',
      gstin: null,
      pan: null,
      roles: ['buyer', 'supplier'],
      commodity_ids: ['wheat'],
      address_line: 'Plot 4, MIDC',
      district: 'Jalgaon',
      state: '27',
      pin: '425003',
      country: 'IN',
      tax_id: null,
      status: 'verified',
      rejection_reason: null,
      bank_ifsc: 'SBIN0000393',
      bank_account_last4: '7305',
      verified_at: NOW,
      deletion_requested_at: null,
      ...business,
    },
  };
}

export const refusal = (status: number, message: string, fields?: object) => ({
  refused: status,
  code: 'refused',
  message,
  fields,
});
export const NO_ANSWER = Symbol('no answer');

/**
 * Stands in for the server. `answers` maps a call such as `GET /orders/1` to its answer, or to a function of the
 * request. Any other call gets 404. Returns the requests as they are made.
 */
export function serve(answers = {}) {
  const requests = [];
  const known = {
    'GET /health': { demo: false, now: NOW },
    'GET /me': me(),
    'GET /home': { open_actions: [], unread_notifications: 0, now: NOW },
    ...answers,
  };
  http.defaults.adapter = async (config) => {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      call,
      query: config.params,
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    };
    requests.push(request);
    const found = known[call] ?? refusal(404, 'Not found.');
    const answer = typeof found === 'function' ? await found(request) : found;
    if (answer === NO_ANSWER) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return {
      status: answer.refused ?? 200,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(answer),
    };
  };
  return requests;
}
