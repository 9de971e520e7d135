/** Runs `run` and counts the date formatters that it constructs and its calls of their `format`. */
export function countIntlCalls(run: () => unknown) {
  const counts = { formatterCount: 0, formatCount: 0 };
  const NativeFormatter = Intl.DateTimeFormat;
  const { prototype } = NativeFormatter;
  const formatDescriptor = Object.getOwnPropertyDescriptor(prototype, 'format') ?? {};

  Intl.DateTimeFormat = new Proxy(NativeFormatter, {
    construct(target, args) {
      counts.formatterCount += 1;
      return Reflect.construct(target, args);
    },
  });
  // `format` is a getter, which each call reads once.
  Object.defineProperty(prototype, 'format', {
    get() {
      counts.formatCount += 1;
      return formatDescriptor.get?.call(this);
    },
  });
  try {
    run();
    return counts;
  } finally {
    Intl.DateTimeFormat = NativeFormatter;
    Object.defineProperty(prototype, 'format', formatDescriptor);
  }
}
