- number: 3
  text: Welches dieser Boote gilt als „in Fahrt“?
  correct: Ein Boot, das mit gestopptem Motor in der Bucht treibt.
  distractors:
    - Ein Boot, das vor Anker im Strom schwojt.
    - Ein Boot, das mit laufendem Motor am Steg festliegt.
    - Ein Boot, das auf einer Sandbank festsitzt.
  explanation: '„In Fahrt“ ist jedes Fahrzeug ohne feste Verbindung zu Grund oder Ufer: nicht geankert, nicht festgemacht, nicht aufgelaufen. Ob es sich bewegt, spielt keine Rolle.'

- number: 8
  text: Du sollst die Fender in Luv ausbringen. Wohin gehst du?
  correct: Auf die Seite, auf die der Wind gerade trifft.
  distractors:
    - Auf die Seite, die im Windschatten liegt.
    - Auf die rechte Seite, mit Blick zum Bug.
    - Auf die linke Seite, mit Blick zum Bug.
  explanation: Luv ist die Seite, auf die der Wind trifft. Sie richtet sich allein nach dem Wind und kann deshalb an Backbord oder an Steuerbord liegen.

- number: 9
  text: Der Wind weht quer von Steuerbord über dein Boot. Wo ist Lee?
  correct: An Backbord, auf der Seite im Windschatten.
  distractors:
    - An Steuerbord, auf der Seite zum Wind hin.
    - Am Bug, auf der Seite zum Fahrtwind hin.
    - Am Heck, auf der Seite hinter den Aufbauten.
  explanation: Lee ist die vom Wind abgewandte Seite, also die im Windschatten. Gegenüber liegt Luv, wo der Wind auf das Boot trifft.
