"""IMO ship identification numbers: six digits and a check digit."""


def is_valid_imo(number: int) -> bool:
    *digits, check_digit = map(int, str(number))
    weighted_sum = sum(digit * (7 - index) for index, digit in enumerate(digits))
    return len(digits) == 6 and weighted_sum % 10 == check_digit
