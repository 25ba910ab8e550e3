import type { FindOptions } from 'sequelize';
import { Partner } from '../../db/models/Partner.ts';
import { buildSearchCondition, buildWhere } from '../../db/sql.ts';
import {
  createNewestFirstKeyset,
  findPage,
  type Page,
  type SearchQuery,
} from '../../http/paging.ts';
import { NotFoundError } from '../../http/problems.ts';

const PARTNER_KEYSET = createNewestFirstKeyset('"Partner"', 'createdAt');

export async function findPartner(id: string, options: FindOptions = {}): Promise<Partner> {
  const partner = await Partner.findByPk(id, options);
  if (!partner) throw new NotFoundError('Partner', id);
  return partner;
}

export function listPartners(query: SearchQuery): Promise<Page<Partner>> {
  const where = buildWhere([buildSearchCondition(['name_key'], query.search)]);
  return findPage(Partner, { where, keyset: PARTNER_KEYSET }, query);
}
