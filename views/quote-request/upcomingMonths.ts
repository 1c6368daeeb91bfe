const FOLLOWING_YEAR_COUNT = 2;

/** Returns `YYYY-MM` values by year, from the month of `today` to the end of the year after next. */
export const listUpcomingMonths = (today: string) =>
  Array.from({length: FOLLOWING_YEAR_COUNT + 1}, (_, yearOffset) => {
    const year = String(Number(today.slice(0, 4)) + yearOffset);
    const months = Array.from(
      {length: 12},
      (__, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
    );
    return {year, months: months.filter(month => month >= today.slice(0, 7))};
  });
