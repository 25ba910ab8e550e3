import type { UserContext } from '../../context.ts';
import { Comment } from '../../db/models/Comment.ts';
import type { Store } from '../../db/models/Store.ts';
import { buildWhere } from '../../db/sql.ts';
import {
  createNewestFirstKeyset,
  findPage,
  mapPage,
  type Page,
  type PageQuery,
} from '../../http/paging.ts';
import { assertStoreNotArchived } from './rules.ts';
import type { CommentResponse } from './schemas.ts';
import { buildCommentScope } from './scope.ts';

const COMMENT_KEYSET = createNewestFirstKeyset('"Comment"', 'at');

function serializeComment(comment: Comment, author: { displayName: string }): CommentResponse {
  return { ...comment.get(), type: 'comment', authorName: author.displayName };
}

export async function listComments(
  { user }: UserContext,
  store: Store,
  query: PageQuery,
): Promise<Page<CommentResponse>> {
  const where = buildWhere([buildCommentScope(user)], { storeId: store.id });
  const include = [{ association: 'author', attributes: ['displayName'] }];
  const page = await findPage(Comment, { where, include, keyset: COMMENT_KEYSET }, query);
  return mapPage(page, (comment) => serializeComment(comment, comment.author));
}

export async function createComment(
  { user, now }: UserContext,
  store: Store,
  body: string,
): Promise<CommentResponse> {
  assertStoreNotArchived(store);
  const comment = await Comment.create({
    storeId: store.id,
    authorId: user.id,
    authorPartnerId: user.partnerId,
    body,
    at: now,
  });
  return serializeComment(comment, user);
}
