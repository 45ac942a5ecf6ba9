import {z} from 'zod/v3';

const app = z.enum(['video', 'chat', 'game', 'notes']);
const localTime = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d)?$/);
const count = z.number().nonnegative();

function defineAction<Name extends string, Fields extends z.ZodRawShape>(
  name: Name,
  fields: Fields,
): z.ZodObject<{action: z.ZodLiteral<Name>} & Fields, 'strict'> {
  return z.object({action: z.literal(name), ...fields}).strict();
}

// Only the shape is checked. A value out of range goes to the app, which must refuse it.
const rule = z
  .object({
    sittingLimitMin: z.number().nullable(),
    dailyCapMin: z.number().nullable(),
    curfews: z.array(
      z
        .object({start: z.string(), end: z.string(), days: z.array(z.number())})
        .strict(),
    ),
    questTypes: z.array(z.enum(['riddle', 'memory', 'arithmetic'])),
  })
  .partial()
  .strict();

export const stepSchema = z.discriminatedUnion('action', [
  defineAction('advanceTime', {durationSec: count}),
  defineAction('openApp', {app}),
  defineAction('openSplitScreen', {apps: z.tuple([app, app])}),
  defineAction('switchActivity', {app}),
  defineAction('navigateHome', {}),
  defineAction('openMainActivity', {}),
  defineAction('turnScreenOff', {}),
  defineAction('turnScreenOn', {}),
  defineAction('setClock', {time: localTime}),
  defineAction('setTimeZone', {timeZone: z.string()}),
  defineAction('reboot', {
    offDurationSec: count.default(0),
    time: localTime.optional(),
  }),
  defineAction('killProcess', {}),
  defineAction('restartProcess', {}),
  defineAction('setPermission', {
    permission: z.enum(['usage', 'overlay']),
    isGranted: z.boolean(),
  }),
  defineAction('uninstallApp', {app}),
  defineAction('installApp', {app}),
  defineAction('failWrites', {callCount: count}),
  defineAction('delayUsageCalls', {callCount: count, delayMs: count}),

  defineAction('watchApp', {app}),
  defineAction('unwatchApp', {app}),
  defineAction('saveRule', {app, rule}),
  defineAction('setCommitmentDelay', {delayHours: z.number()}),
  defineAction('cancelPendingChange', {index: count}),
  defineAction('requestErase', {}),
  defineAction('buyItem', {itemId: z.string()}),
  defineAction('startExtension', {}),
  defineAction('acceptQuest', {}),
  defineAction('refuseQuest', {}),
  defineAction('answerQuest', {isCorrect: z.boolean()}),
  defineAction('chooseLockDuration', {
    lockDuration: z.union([z.number(), z.literal('midnight')]),
  }),
  defineAction('lockNow', {
    apps: z.array(app),
    lockDuration: z.union([z.number(), z.literal('midnight')]),
  }),

  defineAction('expectState', {expected: z.record(z.unknown())}),
]);

export const scenarioSchema = z
  .object({
    title: z.string(),
    timeZone: z.string(),
    startTime: localTime,
    gold: count.default(0),
    steps: z.array(z.unknown()),
  })
  .strict();

export const APP_NAMES = app.options;

export type AppName = z.infer<typeof app>;
export type Step = z.infer<typeof stepSchema>;

export function getPackageName(appName: AppName): string {
  return `com.example.${appName}`;
}
