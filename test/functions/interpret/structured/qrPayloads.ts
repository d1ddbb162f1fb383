// Builders of invented payloads. Signatures and hashes are placeholders.

export function createPortugalPayload({ type = "FS", state = "N", total = "15.99" } = {}) {
  return `A:500000000*B:999999990*C:PT*D:${type}*E:${state}*F:20260307*G:${type} A/19*H:JJ4K7PQ2-19*I1:PT*I7:13.00*I8:2.99*N:2.99*O:${total}*Q:aB3d*R:1234`;
}

export function createGermanPayload({
  kind = "Beleg",
  bands = "23.80_5.35_0.00_0.00_2.00",
  time = "2026-05-12T09:30:00.000Z",
} = {}) {
  return `V0;K-2;Kassenbeleg-V1;${kind}^${bands}^31.15:Bar;77;154;${time};${time};ecdsa-plain-SHA384;unixTime;c2ln;a2V5`;
}

export function createAustrianPayload({
  tillId = "K1",
  bands = "6,00_3,30_11,30_0,00_0,00",
  counter = "Y291bnQ=",
} = {}) {
  return `_R1-AT1_${tillId}_208_2026-02-17T08:05:44_${bands}_${counter}_1a2b3c_cHJldg==_c2ln`;
}

export function createSwissPayload({ amount = "540.50", billingData = "" } = {}) {
  const header = ["SPC", "0200", "1", "CH0000000000000000000"];
  const creditor = ["S", "Atelier Föhn GmbH", "Seeweg", "9", "6003", "Luzern", "CH"];
  const emptyAddress = Array(7).fill("");
  const trailer = ["NON", "", "", "EPD", billingData];
  return [header, creditor, emptyAddress, amount, "CHF", emptyAddress, trailer].flat().join("\r\n");
}

export const VERIFACTU_PAYLOAD =
  "https://aeat.example/wlpl/TIKE-CONT/ValidarQR?nif=B11111111&numserie=F%2F12&fecha=09-06-2026&importe=42.5";
export const TICKET_BAI_PAYLOAD =
  "https://tbai.example/qr/?id=TBAI-B11111111-230426-Ab1Cd2Ef3Gh4I-101&nf=33&i=7.90&cr=200";
export const NFCE_ONLINE_PAYLOAD =
  "https://nfce.example/qrcode?p=41260800000000000100650010000000511000000010|3|1";
export const NFCE_OFFLINE_PAYLOAD =
  "https://nfce.example/qrcode?p=41260800000000000100650010000000519000000010|2|1|05|63.20|ab12|1|cd34";
export const NFCE_VERSION_1_PAYLOAD =
  "https://nfce.example/qrcode?chNFe=41170800000000000100650010000000511000000010&nVersao=100&vNF=12.75";
export const CFDI_PAYLOAD =
  "https://sat.example/default.aspx?id=00000000-0000-4000-8000-000000000000&re=BBB020202BBB&rr=XAXX010101000&tt=580.000000&fe=c2VhbA==";
export const EPC_PAYLOAD =
  "BCD\n002\n1\nSCT\n\nDruckerei Weiß\nDE00000000000000000000\nEUR89.25\n\n\nR-204";
