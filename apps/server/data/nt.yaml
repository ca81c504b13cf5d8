state: NT

sources:
  nt-government: >-
    https://nt.gov.au/nt-public-holidays, as transcribed by github.com/kd-011/au-bizdays (November 2026) and, for 2026
    and 2027, github.com/zarusirig/paycalculatoraustralia.
  nt-evenings: >-
    https://nt.gov.au/nt-public-holidays, as transcribed by github.com/zarusirig/paycalculatoraustralia (September
    2026).

holidays:
  - key: new-years-day
    name: New Year's Day
    tier: national
    dates:
      - { date: 2026-01-01, source: nt-government }
      - { date: 2027-01-01, source: nt-government }
      - { date: 2028-01-01, source: nt-government }

  - key: new-years-day-weekday
    name: New Year's Day holiday
    tier: national
    dates:
      - { date: 2028-01-03, source: nt-government }

  - key: australia-day
    name: Australia Day
    tier: national
    dates:
      - { date: 2026-01-26, source: nt-government }
      - { date: 2027-01-26, source: nt-government }
      - { date: 2028-01-26, source: nt-government }

  - key: good-friday
    name: Good Friday
    tier: national
    dates:
      - { date: 2026-04-03, source: nt-government }
      - { date: 2027-03-26, source: nt-government }
      - { date: 2028-04-14, source: nt-government }

  - key: easter-saturday
    name: Easter Saturday
    tier: state
    dates:
      - { date: 2026-04-04, source: nt-government }
      - { date: 2027-03-27, source: nt-government }
      - { date: 2028-04-15, source: nt-government }

  - key: easter-sunday
    name: Easter Sunday
    tier: state
    dates:
      - { date: 2026-04-05, source: nt-government }
      - { date: 2027-03-28, source: nt-government }
      - { date: 2028-04-16, source: nt-government }

  - key: easter-monday
    name: Easter Monday
    tier: national
    dates:
      - { date: 2026-04-06, source: nt-government }
      - { date: 2027-03-29, source: nt-government }
      - { date: 2028-04-17, source: nt-government }

  - key: anzac-day
    name: Anzac Day
    tier: national
    dates:
      - { date: 2026-04-25, source: nt-government }
      - { date: 2028-04-25, source: nt-government }

  - key: anzac-day-weekday
    name: Anzac Day holiday
    tier: national
    dates:
      - { date: 2027-04-26, source: nt-government }

  - key: may-day
    name: May Day
    tier: state
    dates:
      - { date: 2026-05-04, source: nt-government }
      - { date: 2027-05-03, source: nt-government }
      - { date: 2028-05-01, source: nt-government }

  - key: kings-birthday
    name: King's Birthday
    tier: state
    dates:
      - { date: 2026-06-08, source: nt-government }
      - { date: 2027-06-14, source: nt-government }
      - { date: 2028-06-12, source: nt-government }

  - key: picnic-day
    name: Picnic Day
    tier: state
    dates:
      - { date: 2026-08-03, source: nt-government }
      - { date: 2027-08-02, source: nt-government }
      - { date: 2028-08-07, source: nt-government }

  - key: christmas-eve
    name: Christmas Eve, from 7 pm
    tier: state
    limit:
      kind: partDay
      detail: Only the evening is a public holiday.
    dates:
      - { date: 2026-12-24, source: nt-evenings }
      - { date: 2027-12-24, source: nt-evenings }
      - { date: 2028-12-24, source: nt-government }

  - key: christmas-day
    name: Christmas Day
    tier: national
    dates:
      - { date: 2026-12-25, source: nt-government }
      - { date: 2027-12-25, source: nt-government }
      - { date: 2028-12-25, source: nt-government }

  - key: boxing-day
    name: Boxing Day
    tier: national
    dates:
      - { date: 2026-12-26, source: nt-government }
      - { date: 2027-12-26, source: nt-government }
      - { date: 2028-12-26, source: nt-government }

  - key: christmas-day-weekday
    name: Christmas Day holiday
    tier: national
    dates:
      - { date: 2027-12-27, source: nt-government }

  - key: boxing-day-weekday
    name: Boxing Day holiday
    tier: national
    dates:
      - { date: 2026-12-28, source: nt-government }
      - { date: 2027-12-28, source: nt-government }

  - key: new-years-eve
    name: New Year's Eve, from 7 pm
    tier: state
    limit:
      kind: partDay
      detail: Only the evening is a public holiday.
    dates:
      - { date: 2026-12-31, source: nt-evenings }
      - { date: 2027-12-31, source: nt-evenings }
      - { date: 2028-12-31, source: nt-government }
