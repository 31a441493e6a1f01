import { useStrings } from '../../../components/language/useStrings';
import { useMoney } from '../../../store/queries/city';

/** Words what a tanker costs, which can be nothing. */
export function usePrice(): (amount: number) => string {
  const { free } = useStrings().charge;
  const money = useMoney();
  return (amount) => (amount === 0 ? free : money(amount));
}
