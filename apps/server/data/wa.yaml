# The 2026 reform of the Public and Bank Holidays Act 1972 moves Labour Day, Western Australia Day and the King's
# Birthday from 2028, and adds Easter Saturday and Show Day.
state: WA

sources:
  wa-government: >-
    https://www.wa.gov.au/service/employment/workplace-arrangements/public-holidays-western-australia, as transcribed
    by github.com/kd-011/au-bizdays (November 2026) and, for 2026 and 2027,
    github.com/zarusirig/paycalculatoraustralia.
  awaiting-proclamation: >-
    https://www.wa.gov.au/service/employment/workplace-arrangements/public-holidays-western-australia, as transcribed
    by github.com/Mottalib-10M/aupublicholidays.com and github.com/kd-011/au-bizdays; published, but not proclaimed in
    November 2026.

holidays:
  - key: new-years-day
    name: New Year's Day
    tier: national
    dates:
      - { date: 2026-01-01, source: wa-government }
      - { date: 2027-01-01, source: wa-government }
      - { date: 2028-01-01, source: wa-government }

  - key: new-years-day-weekday
    name: New Year's Day holiday
    tier: national
    dates:
      - { date: 2028-01-03, source: wa-government }

  - key: australia-day
    name: Australia Day
    tier: national
    dates:
      - { date: 2026-01-26, source: wa-government }
      - { date: 2027-01-26, source: wa-government }
      - { date: 2028-01-26, source: wa-government }

  - key: labour-day
    name: Labour Day
    tier: state
    dates:
      - { date: 2026-03-02, source: wa-government }
      - { date: 2027-03-01, source: wa-government }
      - { date: 2028-03-13, source: wa-government }

  - key: good-friday
    name: Good Friday
    tier: national
    dates:
      - { date: 2026-04-03, source: wa-government }
      - { date: 2027-03-26, source: wa-government }
      - { date: 2028-04-14, source: wa-government }

  - key: easter-sunday
    name: Easter Sunday
    tier: state
    dates:
      - { date: 2026-04-05, source: wa-government }
      - { date: 2027-03-28, source: wa-government }
      - { date: 2028-04-16, source: wa-government }

  - key: easter-monday
    name: Easter Monday
    tier: national
    dates:
      - { date: 2026-04-06, source: wa-government }
      - { date: 2027-03-29, source: wa-government }
      - { date: 2028-04-17, source: wa-government }

  - key: easter-saturday
    name: Easter Saturday
    tier: state
    dates:
      - { date: 2028-04-15, source: wa-government }

  - key: anzac-day
    name: Anzac Day
    tier: national
    dates:
      - { date: 2026-04-25, source: wa-government }
      - { date: 2027-04-25, source: wa-government }
      - { date: 2028-04-25, source: wa-government }

  - key: anzac-day-weekday
    name: Anzac Day holiday
    tier: national
    dates:
      - { date: 2026-04-27, source: wa-government }
      - { date: 2027-04-26, source: wa-government }

  - key: western-australia-day
    name: Western Australia Day
    tier: state
    dates:
      - { date: 2026-06-01, source: wa-government }
      - { date: 2027-06-07, source: wa-government }
      - { date: 2028-11-13, source: wa-government }

  - key: show-day
    name: Show Day
    tier: state
    dates:
      - date: 2028-09-25
        source: awaiting-proclamation
        unconfirmed: Planned date, not yet official.

  - key: kings-birthday
    name: King's Birthday
    tier: state
    dates:
      - { date: 2026-09-28, source: wa-government }
      - { date: 2027-09-27, source: wa-government }
      - { date: 2028-06-12, source: wa-government }

  - key: christmas-day
    name: Christmas Day
    tier: national
    dates:
      - { date: 2026-12-25, source: wa-government }
      - { date: 2027-12-25, source: wa-government }
      - { date: 2028-12-25, source: wa-government }

  - key: boxing-day
    name: Boxing Day
    tier: national
    dates:
      - { date: 2026-12-26, source: wa-government }
      - { date: 2027-12-26, source: wa-government }
      - { date: 2028-12-26, source: wa-government }

  - key: christmas-day-weekday
    name: Christmas Day holiday
    tier: national
    dates:
      - { date: 2027-12-27, source: wa-government }

  - key: boxing-day-weekday
    name: Boxing Day holiday
    tier: national
    dates:
      - { date: 2026-12-28, source: wa-government }
      - { date: 2027-12-28, source: wa-government }
