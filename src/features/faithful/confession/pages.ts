import type { ConscienceStage, ConscienceStep } from '@/services/api/generated';

export const STAGES = ['decision', 'examination', 'practical'] as const;

export interface GuidePage {
  kind: ConscienceStage | 'hours';
  steps: ConscienceStep[];
}

/** One page for the decision, one per examination step, one for the tips, and the parish's hours. */
export function listPages(steps: ConscienceStep[]): GuidePage[] {
  const stagePages = STAGES.flatMap((kind): GuidePage[] => {
    const stageSteps = steps.filter((step) => step.stage === kind);
    if (kind === 'examination') return stageSteps.map((step) => ({ kind, steps: [step] }));
    return stageSteps.length > 0 ? [{ kind, steps: stageSteps }] : [];
  });
  return [...stagePages, { kind: 'hours', steps: [] }];
}
