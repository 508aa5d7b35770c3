# Topics in display order, each with its wiki article ids in reading order.
# A question belongs to the topic of the article that its file in questions/ is named after.
- id: fundamentals
  title: Grundlagen
  articleIds:
    - basic-terms
    - wash-and-suction
    - berthing
    - anchoring
    - sea-chart
    - nautical-publications
    - nautical-mile
    - magnetic-compass
    - position-fixing
    - tides
    - chartwork-position
    - chartwork-course-and-distance
    - chartwork-course-conversion
    - chartwork-speed-time-distance
    - chartwork-bearings
    - chartwork-dead-reckoning
    - chartwork-symbols
- id: regulations
  title: Vorschriften und Recht
  articleIds:
    - skipper
    - licence-requirement
    - legal-framework
    - collision-risk
    - power-vessel-encounters
    - give-way-order
    - stand-on-vessel
    - overtaking
    - traffic-separation
    - fairway
    - water-sports-zones
    - kiel-canal
    - nature-conservation
    - protected-areas
    - pollution-prevention
- id: engine
  title: Motortechnik
  articleIds:
    - propeller-walk
    - steering
    - engine-monitoring
    - engine-failure
    - refuelling
- id: weather
  title: Wetter
  articleIds:
    - air-pressure
    - weather-chart
    - beaufort-scale
- id: signs
  title: Zeichen und Sichtzeichen
  articleIds:
    - navigation-lights
    - power-vessel-lights
    - sailing-vessel-lights
    - towing-lights
    - not-under-command
    - restricted-manoeuvrability
    - anchored-and-aground
    - constrained-by-draught
    - fishing-vessels
    - special-vessels
    - prohibition-signs
    - mandatory-and-information-signs
    - locks-and-bridges
    - closures
    - lateral-marks
    - cardinal-marks
    - isolated-danger
    - sector-and-leading-lights
    - light-characteristics
- id: signals
  title: Signale
  articleIds:
    - sound-signals
    - warning-signals
    - fog-signals-underway
    - fog-signals-at-anchor
    - distress-signals
- id: safety
  title: Sicherheit
  articleIds:
    - liquefied-gas
    - fire-safety
    - restricted-visibility
    - ais
    - heavy-weather
    - towing
    - emergencies
