import type { Quote } from '../../../../domain/schemas/request';
import { Choices } from '../../../components/controls/Choices';
import { TankerArt } from '../../../components/graphics/art';
import { useStrings } from '../../../components/language/useStrings';
import { usePrice } from './usePrice';
import { useSize } from './useSize';

interface Props {
  sizes: number[];
  prices: Quote['prices'] | undefined;
  value: number | undefined;
  onChange(size: number): void;
}

export function SizeChoices({ sizes, prices, ...choice }: Props) {
  const text = useStrings().booking;
  const sizeOf = useSize();
  const priceOf = usePrice();
  const options = sizes.map((size) => {
    const price = prices?.find(({ tankerSize }) => tankerSize === size);
    return {
      value: size,
      label: sizeOf(size),
      detail: price && (price.isTooFar ? text.tooFar : priceOf(price.totalCharge)),
      disabled: price?.isTooFar,
      picture: <TankerArt width={76} share={size / Math.max(...sizes)} />,
    };
  });
  return <Choices {...choice} label={text.size} layout="list" options={options} />;
}
