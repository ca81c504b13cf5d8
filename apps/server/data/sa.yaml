state: SA

sources:
  safework-sa: >-
    https://www.safework.sa.gov.au/resources/public-holidays, as transcribed by github.com/kd-011/au-bizdays (November
    2026) and, for 2026 and 2027, github.com/zarusirig/paycalculatoraustralia.
  sa-evenings: >-
    https://www.safework.sa.gov.au/resources/public-holidays, as transcribed by
    github.com/zarusirig/paycalculatoraustralia (September 2026).

holidays:
  - key: new-years-day
    name: New Year's Day
    tier: national
    dates:
      - { date: 2026-01-01, source: safework-sa }
      - { date: 2027-01-01, source: safework-sa }
      - { date: 2028-01-01, source: safework-sa }

  - key: new-years-day-weekday
    name: New Year's Day holiday
    tier: national
    dates:
      - { date: 2028-01-03, source: safework-sa }

  - key: australia-day
    name: Australia Day
    tier: national
    dates:
      - { date: 2026-01-26, source: safework-sa }
      - { date: 2027-01-26, source: safework-sa }
      - { date: 2028-01-26, source: safework-sa }

  - key: adelaide-cup-day
    name: Adelaide Cup Day
    tier: state
    dates:
      - { date: 2026-03-09, source: safework-sa }
      - { date: 2027-03-08, source: safework-sa }
      - { date: 2028-03-13, source: safework-sa }

  - key: good-friday
    name: Good Friday
    tier: national
    dates:
      - { date: 2026-04-03, source: safework-sa }
      - { date: 2027-03-26, source: safework-sa }
      - { date: 2028-04-14, source: safework-sa }

  - key: easter-saturday
    name: Easter Saturday
    tier: state
    dates:
      - { date: 2026-04-04, source: safework-sa }
      - { date: 2027-03-27, source: safework-sa }
      - { date: 2028-04-15, source: safework-sa }

  - key: easter-sunday
    name: Easter Sunday
    tier: state
    dates:
      - { date: 2026-04-05, source: safework-sa }
      - { date: 2027-03-28, source: safework-sa }
      - { date: 2028-04-16, source: safework-sa }

  - key: easter-monday
    name: Easter Monday
    tier: national
    dates:
      - { date: 2026-04-06, source: safework-sa }
      - { date: 2027-03-29, source: safework-sa }
      - { date: 2028-04-17, source: safework-sa }

  - key: anzac-day
    name: Anzac Day
    tier: national
    dates:
      - { date: 2026-04-25, source: safework-sa }
      - { date: 2027-04-25, source: safework-sa }
      - { date: 2028-04-25, source: safework-sa }

  - key: kings-birthday
    name: King's Birthday
    tier: state
    dates:
      - { date: 2026-06-08, source: safework-sa }
      - { date: 2027-06-14, source: safework-sa }
      - { date: 2028-06-12, source: safework-sa }

  - key: labour-day
    name: Labour Day
    tier: state
    dates:
      - { date: 2026-10-05, source: safework-sa }
      - { date: 2027-10-04, source: safework-sa }
      - { date: 2028-10-02, source: safework-sa }

  - key: christmas-eve
    name: Christmas Eve, from 7 pm
    tier: state
    limit:
      kind: partDay
      detail: Only the evening is a public holiday.
    dates:
      - { date: 2026-12-24, source: sa-evenings }
      - { date: 2027-12-24, source: sa-evenings }
      - { date: 2028-12-24, source: safework-sa }

  - key: christmas-day
    name: Christmas Day
    tier: national
    dates:
      - { date: 2026-12-25, source: safework-sa }
      - { date: 2027-12-25, source: safework-sa }
      - { date: 2028-12-25, source: safework-sa }

  - key: proclamation-day
    name: Proclamation Day holiday
    tier: national
    dates:
      - { date: 2026-12-26, source: safework-sa }
      - { date: 2027-12-26, source: safework-sa }
      - { date: 2028-12-26, source: safework-sa }

  - key: christmas-day-weekday
    name: Christmas Day holiday
    tier: national
    dates:
      - { date: 2027-12-27, source: safework-sa }

  - key: proclamation-day-weekday
    name: Proclamation Day holiday
    tier: national
    dates:
      - { date: 2026-12-28, source: safework-sa }
      - { date: 2027-12-28, source: safework-sa }

  - key: new-years-eve
    name: New Year's Eve, from 7 pm
    tier: state
    limit:
      kind: partDay
      detail: Only the evening is a public holiday.
    dates:
      - { date: 2026-12-31, source: sa-evenings }
      - { date: 2027-12-31, source: sa-evenings }
      - { date: 2028-12-31, source: safework-sa }
