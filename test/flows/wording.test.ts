import { MODULES } from '@/analysis/modules';
import { QUALITY_FLAGS } from '@/analysis/outcome';
import { t } from '@/locale';
import { describeFailure } from '@/locale/describe-result';
import { en } from '@/locale/en';
import { MODULE_VIEWS } from '@/screens/modules';

import { evaluateWithDefaults } from '../../dev/signals/capture';

/** The screens build these keys at run time, where the type checker cannot follow. */
function listMissingKeys(keys) {
    return keys.filter((key) => t(key) === key);
}

describe.each(MODULES)('the wording of $id', (module) => {
    const prefix = `modules.${module.id}`;

    test('names each metric and its unit', () => {
        const metrics = [module.primaryMetric, ...module.secondaryMetrics];

        const keys = metrics.flatMap(({ key, unit }) => [
            `${prefix}.metrics.${key}`,
            `units.${unit}`,
        ]);

        expect(listMissingKeys(keys)).toEqual([]);
    });

    test('names each setup field and its options', () => {
        const keys = MODULE_VIEWS[module.id].setupFields.flatMap(({ name, options = [] }) => [
            `params.${name}.label`,
            ...options.map((option) => `params.${name}.options.${option}`),
        ]);

        expect(listMissingKeys(keys)).toEqual([]);
    });

    test('names each variant of its thresholds', () => {
        const variants = Object.keys(module.defaultThresholds).filter((name) => name !== 'default');

        expect(listMissingKeys(variants.map((name) => `${prefix}.variants.${name}`))).toEqual([]);
    });

    test('explains the failure of an empty capture, with every placeholder filled', () => {
        const { failureReason, results } = evaluateWithDefaults(module, {});

        expect(describeFailure(module.id, failureReason, results)).toMatch(/^[A-Z][^{}]+\.$/);
    });

    test('words only failure reasons that exist', () => {
        const reasons = Object.keys(en.modules[module.id].failures ?? {});

        expect(listMissingKeys(reasons.map((reason) => `failures.${reason}.title`))).toEqual([]);
    });
});

describe('the wording of outcomes', () => {
    // That the locale has every `FailureReason` is checked by the types of `t`.
    test.each(Object.entries(en.failures))('gives %s a title and a message', (_, wording) => {
        expect(wording).toEqual({ title: expect.any(String), message: expect.any(String) });
    });

    test('explains each quality flag', () => {
        expect(listMissingKeys(QUALITY_FLAGS.map((flag) => `qualityFlags.${flag}`))).toEqual([]);
    });
});
