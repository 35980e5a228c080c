import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/atoms/Stack';
import { ResultNotice } from '../../../components/molecules/ResultNotice';
import type { ProductId } from '../../../features/points';
import { useOnlineAction } from '../../../hooks/useOnlineAction';
import type { Billing, ShopProduct } from '../../../services/billing';
import { BillingErrorNotice } from './BillingErrorNotice';
import { ProductRow } from './ProductRow';

type Props = { billing: Billing; products: ShopProduct[] };

export function ProductList({ billing, products }: Props): ReactElement {
  const { t } = useTranslation('points');
  const [selectedProductId, setSelectedProductId] = useState<ProductId | null>(null);
  const { runAction, isPending, result, error } = useOnlineAction((productId: ProductId) =>
    billing.purchase(productId),
  );

  function buyProduct(productId: ProductId): void {
    setSelectedProductId(productId);
    void runAction(productId);
  }

  return (
    <>
      {products.length > 0 && (
        <Stack gap="xs">
          {products.map(product => (
            <ProductRow
              key={product.productId}
              product={product}
              isDisabled={isPending}
              isLoading={isPending && product.productId === selectedProductId}
              onPress={() => buyProduct(product.productId)}
            />
          ))}
        </Stack>
      )}
      {result && (
        <ResultNotice message={t(`purchase.${result}`)} isSuccess={result === 'purchased'} />
      )}
      {error && <BillingErrorNotice reason={error.reason} />}
    </>
  );
}
