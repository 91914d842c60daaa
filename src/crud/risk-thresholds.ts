import { and, eq } from 'drizzle-orm';

import type { RegisteredModule } from '@/analysis/modules';
import type { RiskThresholds } from '@/analysis/risk';
import type { Database } from '@/db/database';
import { riskThresholds } from '@/db/schema';

/** The operator's thresholds for a variant, or else the module's defaults. */
export function getThresholds(
    database: Database,
    module: RegisteredModule,
    variant: string,
): RiskThresholds {
    const { lowRiskLimit, highRiskLimit } = riskThresholds;
    const edited = database
        .select({ lowRiskLimit, highRiskLimit })
        .from(riskThresholds)
        .where(and(eq(riskThresholds.moduleId, module.id), eq(riskThresholds.variant, variant)))
        .get();
    return edited ?? module.defaultThresholds[variant];
}

export function saveThresholds(
    database: Database,
    module: RegisteredModule,
    variant: string,
    thresholds: RiskThresholds,
): void {
    const values = { ...thresholds, updatedAt: new Date().toISOString() };
    database
        .insert(riskThresholds)
        .values({ moduleId: module.id, metric: module.primaryMetric.key, variant, ...values })
        .onConflictDoUpdate({
            target: [riskThresholds.moduleId, riskThresholds.variant],
            set: values,
        })
        .run();
}

export function resetThresholds(database: Database): void {
    database.delete(riskThresholds).run();
}
