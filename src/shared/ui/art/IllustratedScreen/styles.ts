import {createStyleHook} from '../../theme';

export const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  scrollContent: {flexGrow: 1},
  panel: {
    minHeight: radii.panel,
    marginTop: -radii.panel,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
  screenPanel: {flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg},
  listPanel: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  listContent: {paddingBottom: spacing.sm},
  listItem: {paddingBottom: spacing.sm},
  footer: {gap: spacing.xs, paddingTop: spacing.sm},
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.nightSky,
    pointerEvents: 'none',
  },
}));
