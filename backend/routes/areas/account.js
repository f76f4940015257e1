import * as schemas from '@doorsill/domain/schemas/account.js';
import { noInput } from '@doorsill/domain/schemas/fields.js';
import { becomeLandlord } from '../../controllers/account/becomeLandlord.js';
import { carryName } from '../../controllers/account/carryName.js';
import {
  sendTwoFactorCode,
  turnOffTwoFactor,
  turnOnTwoFactor,
} from '../../controllers/account/changeTwoFactor.js';
import { createAccount } from '../../controllers/account/createAccount.js';
import { cancelDeletion, deleteAccount, reviewDeletion } from '../../controllers/account/deleteAccount.js';
import { checkSecondFactor, sendSecondFactor } from '../../controllers/account/passSecondFactor.js';
import { renewToken } from '../../controllers/account/renewToken.js';
import { resetPassword, sendPasswordReset } from '../../controllers/account/resetPassword.js';
import { checkSignInCode, sendSignInCode } from '../../controllers/account/signInByCode.js';
import { confirmAddress, sendAddressCode } from '../../controllers/account/verifyAddress.js';
import { closeAccount } from '../../services/account/closeAccount.js';

export default {
  actions: {
    sendSignInCode: { access: 'anyone', input: schemas.sendSignInCodeInput, run: sendSignInCode },
    checkSignInCode: { access: 'anyone', input: schemas.checkSignInCodeInput, run: checkSignInCode },
    sendPasswordReset: { access: 'anyone', input: schemas.emailInput, run: sendPasswordReset },
    resetPassword: { access: 'anyone', input: schemas.resetPasswordInput, run: resetPassword },
    sendSecondFactor: { access: 'firstFactor', input: schemas.sendSecondFactorInput, run: sendSecondFactor },
    checkSecondFactor: { access: 'firstFactor', input: schemas.secondFactorInput, run: checkSecondFactor },
    create: { access: 'newcomer', input: schemas.createAccountInput, run: createAccount },
    becomeLandlord: { input: noInput, run: becomeLandlord },
    sendTwoFactorCode: { access: 'keyholder', input: schemas.sendTwoFactorCodeInput, run: sendTwoFactorCode },
    turnOnTwoFactor: { access: 'keyholder', input: schemas.codeInput, run: turnOnTwoFactor },
    turnOffTwoFactor: { access: 'keyholder', input: schemas.secondFactorInput, run: turnOffTwoFactor },
    sendAddressCode: { access: 'keyholder', input: schemas.sendAddressCodeInput, run: sendAddressCode },
    confirmAddress: { access: 'keyholder', input: schemas.codeInput, run: confirmAddress },
    renewToken: { access: 'keyholder', input: noInput, run: renewToken },
    reviewDeletion: { input: noInput, run: reviewDeletion },
    delete: { access: 'keyholder', input: schemas.deleteAccountInput, run: deleteAccount },
    cancelDeletion: { input: noInput, run: cancelDeletion },
  },
  triggers: { carryName: { on: 'update', document: 'users/{uid}', run: carryName } },
  sweep: { closures: { collection: 'closures', dueField: 'nextCheckAt', run: closeAccount } },
};
