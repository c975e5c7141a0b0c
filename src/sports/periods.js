/** Names the 1-based period `number`. `style` is `name`, `short` or `column`. */
export function getPeriodName(number, periods, style, t) {
  const overtimeNumber = number - (periods.count ?? Infinity);
  if (overtimeNumber <= 0) {
    return t(`sports:periods.${periods.type}.${style}`, {
      number,
      context: String(number),
    });
  }
  const name = t(`sports:periods.overtime.${style}`);
  return overtimeNumber === 1 ? name : `${name}${overtimeNumber}`;
}
