import type {
  BusinessSector,
  District,
  LoanApplication,
  LoanKeyFacts,
  LoanProduct,
} from '../../../api';
import { parseAmount } from '../../../utils';

export const MAX_MONTHLY_SALES = 1_000_000_000;

export interface ApplicationValues {
  amount?: string;
  termMonths: number;
  purpose?: string;
  businessName?: string;
  sector?: BusinessSector;
  district?: District;
  monthlySales?: string;
  tin?: string;
}

/** Reports whether any field of the form's second step has a value. */
export function hasDetails(values: ApplicationValues): boolean {
  const { purpose, businessName, sector, district, monthlySales, tin } = values;
  return [purpose, businessName, sector, district, monthlySales, tin].some(
    Boolean
  );
}

export type UnsignedApplication = Omit<LoanApplication, 'credential'>;

/** Takes the amount and the term from `keyFacts`, which the borrower has seen. */
export function createApplication(
  product: LoanProduct,
  keyFacts: LoanKeyFacts,
  values: ApplicationValues
): UnsignedApplication {
  const { purpose = '', businessName = '', sector, district, tin } = values;
  const monthlySales =
    parseAmount(values.monthlySales ?? '', MAX_MONTHLY_SALES).amount ?? 0;
  return {
    productId: product.id,
    amount: keyFacts.amount,
    termMonths: keyFacts.termMonths,
    expectedFee: keyFacts.fee,
    expectedTotalAmount: keyFacts.totalAmount,
    purpose: purpose.trim(),
    business:
      sector && district
        ? { name: businessName.trim(), sector, district, monthlySales, tin }
        : undefined,
  };
}

/** Returns the loan that already prevents an application for `product`. */
export function findBlockingLoanId({ refusal }: LoanProduct) {
  const loanId = refusal?.params.loanId;
  return typeof loanId === 'string' ? loanId : undefined;
}
