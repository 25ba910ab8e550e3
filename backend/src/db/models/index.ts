import type { Sequelize } from 'sequelize';
import { initAuditEvent } from './AuditEvent.ts';
import { initBill } from './Bill.ts';
import { initClient } from './Client.ts';
import { initComment } from './Comment.ts';
import { initContract } from './Contract.ts';
import { initDeviceToken } from './DeviceToken.ts';
import { initNotification } from './Notification.ts';
import { initPartner } from './Partner.ts';
import { initPayment } from './Payment.ts';
import { initSession } from './Session.ts';
import { initSignInCode } from './SignInCode.ts';
import { initStageEvent } from './StageEvent.ts';
import { initStatementReview } from './StatementReview.ts';
import { initStore } from './Store.ts';
import { initUser } from './User.ts';

/** Initializes each model after the models that it refers to. */
export function initModels(sequelize: Sequelize): void {
  initPartner(sequelize);
  initUser(sequelize);
  initSignInCode(sequelize);
  initSession(sequelize);
  initAuditEvent(sequelize);
  initClient(sequelize);
  initStore(sequelize);
  initStageEvent(sequelize);
  initComment(sequelize);
  initContract(sequelize);
  initBill(sequelize);
  initPayment(sequelize);
  initStatementReview(sequelize);
  initNotification(sequelize);
  initDeviceToken(sequelize);
}
