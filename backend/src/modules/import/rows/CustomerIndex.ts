import { customerSchema } from '@sampan/domain/customers/schema';
import { foldText } from '@sampan/domain/search/foldText';
import type * as z from 'zod';

export const identitySchema = customerSchema.pick({
  name: true,
  company: true,
  phone: true,
  otherPhone: true,
  email: true,
});

type Identity = z.infer<typeof identitySchema>;

function toKey(text: string): string {
  return foldText(text).replace(/\s/g, '');
}

function buildKeys({ name, company, phone, otherPhone, email }: Identity) {
  const nameKey = toKey(name);
  return {
    contactKeys: [phone, otherPhone, email]
      .filter(Boolean)
      .map((contact) => `${nameKey} contact ${contact}`),
    companyKey: `${nameKey} company ${toKey(company ?? '')}`,
  };
}

/** A set of people, in which colleagues who share an office number stay distinct. */
export class CustomerIndex {
  private readonly keys = new Set<string>();

  add(customer: Identity): void {
    const { contactKeys, companyKey } = buildKeys(customer);
    for (const key of [...contactKeys, companyKey]) this.keys.add(key);
  }

  /** Matches the name with a phone or the e-mail, or with the company when `row` has neither. */
  has(row: Identity): boolean {
    const { contactKeys, companyKey } = buildKeys(row);
    return contactKeys.length > 0
      ? contactKeys.some((key) => this.keys.has(key))
      : this.keys.has(companyKey);
  }
}
