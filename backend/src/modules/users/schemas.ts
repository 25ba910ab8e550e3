import { z } from 'zod';
import { ROLES } from '../../domain/enums.ts';
import {
  booleanQueryField,
  emailField,
  idField,
  nameField,
  timestampSchema,
  updatedAtField,
} from '../../http/fields.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';

const roleSchema = z.enum(ROLES);

const userSummaryShape = { id: z.string(), displayName: z.string(), role: roleSchema };

export const userShape = {
  ...userSummaryShape,
  email: z.string(),
  partnerId: z.string().nullable(),
  partnerName: z.string().nullable(),
  active: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const userSchema = z.object(userShape).meta({ id: 'User' });
export type UserResponse = z.input<typeof userSchema>;

export const invitedUserSchema = z
  .object({ ...userShape, invitationSent: z.boolean() })
  .meta({ id: 'InvitedUser' });
export type InvitedUserResponse = z.input<typeof invitedUserSchema>;

const visibleUserSchema = z
  .union([userSchema, z.object(userSummaryShape).meta({ id: 'UserSummary' })])
  .meta({ id: 'VisibleUser' });
export type VisibleUserResponse = z.input<typeof visibleUserSchema>;

export const userPageSchema = createPageSchema(visibleUserSchema);

export const listUsersQuerySchema = searchQuerySchema.extend({
  role: roleSchema.optional(),
  active: booleanQueryField.optional(),
});
export type ListUsersQuery = z.output<typeof listUsersQuerySchema>;

export const createUserBodySchema = z.object({
  email: emailField,
  displayName: nameField,
  role: roleSchema,
  partnerId: idField.nullish(),
});
export type CreateUserBody = z.output<typeof createUserBodySchema>;

export const updateUserBodySchema = createUserBodySchema
  .partial()
  .extend({ active: z.boolean().optional(), updatedAt: updatedAtField });
export type UpdateUserBody = z.output<typeof updateUserBodySchema>;
