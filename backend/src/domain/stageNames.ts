import type { Language } from './enums.ts';
import type { Stage } from './stages.ts';

export const STAGE_NAMES: Record<Stage, Record<Language, string>> = {
  1: { en: 'Assigned', zh: '已指派' },
  2: { en: 'Survey scheduled', zh: '已预约勘察' },
  3: { en: 'On-site survey', zh: '现场勘察' },
  4: { en: 'Survey report', zh: '勘察报告' },
  5: { en: 'Proposal', zh: '方案' },
  6: { en: 'Proposal approved', zh: '方案通过' },
  7: { en: 'Installation', zh: '安装施工' },
  8: { en: 'Accepted', zh: '已验收' },
};
