/** An exact rational number: the oracle for the scaled-integer arithmetic. */
export class Fraction {
  constructor(
    readonly numerator: bigint,
    readonly denominator: bigint,
  ) {}

  /** Reads the decimal digits of `value`, so no binary rounding enters. */
  static from(value) {
    if (value instanceof Fraction) {
      return value;
    }
    const [whole, decimals = ''] = String(value).split('.');
    return new Fraction(
      BigInt(whole + decimals),
      BigInt('1'.padEnd(decimals.length + 1, '0')),
    );
  }

  add(value) {
    const other = Fraction.from(value);
    return new Fraction(
      this.numerator * other.denominator + other.numerator * this.denominator,
      this.denominator * other.denominator,
    );
  }

  subtract(value) {
    return this.add(Fraction.from(value).multiply(-1));
  }

  multiply(value) {
    const other = Fraction.from(value);
    return new Fraction(
      this.numerator * other.numerator,
      this.denominator * other.denominator,
    );
  }

  /** `value` must be positive. */
  divide(value) {
    const other = Fraction.from(value);
    return new Fraction(
      this.numerator * other.denominator,
      this.denominator * other.numerator,
    );
  }

  ceil() {
    return (
      Number(this.numerator / this.denominator) +
      (this.numerator % this.denominator > 0n ? 1 : 0)
    );
  }

  /** Half away from zero. */
  round() {
    const truncated = Number(this.numerator / this.denominator);
    const doubledRemainder = 2n * (this.numerator % this.denominator);
    if (doubledRemainder >= this.denominator) {
      return truncated + 1;
    }
    return -doubledRemainder >= this.denominator ? truncated - 1 : truncated;
  }
}
