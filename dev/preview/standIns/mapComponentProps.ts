import type {ComponentType, ReactNode} from 'react';

interface ForwardRefComponent<Props> {
  render(props: Props, ref: unknown): ReactNode;
}

/**
 * Passes the props of every instance of a react-native-web `forwardRef` component through
 * `useMappedProps`, also where a library renders it.
 */
export function mapComponentProps<Props>(
  component: ComponentType<Props>,
  useMappedProps: (props: Props) => Props,
): void {
  const forwardRefComponent =
    component as unknown as ForwardRefComponent<Props>;
  const renderOriginal = forwardRefComponent.render;
  forwardRefComponent.render = function MappedComponent(props, ref) {
    return renderOriginal(useMappedProps(props), ref);
  };
}
