# The Monday after Anzac Day comes from an order that covers 2026 and 2027 only.
state: NSW

sources:
  nsw-government: >-
    https://www.nsw.gov.au/about-nsw/public-holidays, as transcribed by github.com/kd-011/au-bizdays (November 2026)
    and github.com/zarusirig/paycalculatoraustralia.
  public-holidays-act: >-
    Computed from the Public Holidays Act 2010 (NSW) s 4; the 2028 list was unpublished in November 2026.
  nsw-bank-holiday: >-
    https://www.nsw.gov.au/about-nsw/public-holidays, as transcribed by github.com/Mottalib-10M/aupublicholidays.com
    and github.com/zarusirig/paycalculatoraustralia.
  bank-holiday-rule: >-
    Computed as the first Monday in August, the rule given by github.com/zarusirig/paycalculatoraustralia.

holidays:
  - key: new-years-day
    name: New Year's Day
    tier: national
    dates:
      - { date: 2026-01-01, source: nsw-government }
      - { date: 2027-01-01, source: nsw-government }
      - { date: 2028-01-01, source: public-holidays-act }

  - key: new-years-day-weekday
    name: New Year's Day holiday
    tier: national
    dates:
      - { date: 2028-01-03, source: public-holidays-act }

  - key: australia-day
    name: Australia Day
    tier: national
    dates:
      - { date: 2026-01-26, source: nsw-government }
      - { date: 2027-01-26, source: nsw-government }
      - { date: 2028-01-26, source: public-holidays-act }

  - key: good-friday
    name: Good Friday
    tier: national
    dates:
      - { date: 2026-04-03, source: nsw-government }
      - { date: 2027-03-26, source: nsw-government }
      - { date: 2028-04-14, source: public-holidays-act }

  - key: easter-saturday
    name: Easter Saturday
    tier: state
    dates:
      - { date: 2026-04-04, source: nsw-government }
      - { date: 2027-03-27, source: nsw-government }
      - { date: 2028-04-15, source: public-holidays-act }

  - key: easter-sunday
    name: Easter Sunday
    tier: state
    dates:
      - { date: 2026-04-05, source: nsw-government }
      - { date: 2027-03-28, source: nsw-government }
      - { date: 2028-04-16, source: public-holidays-act }

  - key: easter-monday
    name: Easter Monday
    tier: national
    dates:
      - { date: 2026-04-06, source: nsw-government }
      - { date: 2027-03-29, source: nsw-government }
      - { date: 2028-04-17, source: public-holidays-act }

  - key: anzac-day
    name: Anzac Day
    tier: national
    dates:
      - { date: 2026-04-25, source: nsw-government }
      - { date: 2027-04-25, source: nsw-government }
      - { date: 2028-04-25, source: public-holidays-act }

  - key: anzac-day-weekday
    name: Anzac Day holiday
    tier: national
    dates:
      - { date: 2026-04-27, source: nsw-government }
      - { date: 2027-04-26, source: nsw-government }

  - key: kings-birthday
    name: King's Birthday
    tier: state
    dates:
      - { date: 2026-06-08, source: nsw-government }
      - { date: 2027-06-14, source: nsw-government }
      - { date: 2028-06-12, source: public-holidays-act }

  - key: bank-holiday
    name: Bank Holiday
    tier: state
    limit:
      kind: sectorOnly
      detail: For banks and some finance workers only.
    dates:
      - { date: 2026-08-03, source: nsw-bank-holiday }
      - { date: 2027-08-02, source: nsw-bank-holiday }
      - { date: 2028-08-07, source: bank-holiday-rule }

  - key: labour-day
    name: Labour Day
    tier: state
    dates:
      - { date: 2026-10-05, source: nsw-government }
      - { date: 2027-10-04, source: nsw-government }
      - { date: 2028-10-02, source: public-holidays-act }

  - key: christmas-day
    name: Christmas Day
    tier: national
    dates:
      - { date: 2026-12-25, source: nsw-government }
      - { date: 2027-12-25, source: nsw-government }
      - { date: 2028-12-25, source: public-holidays-act }

  - key: boxing-day
    name: Boxing Day
    tier: national
    dates:
      - { date: 2026-12-26, source: nsw-government }
      - { date: 2027-12-26, source: nsw-government }
      - { date: 2028-12-26, source: public-holidays-act }

  - key: christmas-day-weekday
    name: Christmas Day holiday
    tier: national
    dates:
      - { date: 2027-12-27, source: nsw-government }

  - key: boxing-day-weekday
    name: Boxing Day holiday
    tier: national
    dates:
      - { date: 2026-12-28, source: nsw-government }
      - { date: 2027-12-28, source: nsw-government }
